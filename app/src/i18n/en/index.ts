export { words } from '@frostlane/core';
export { account } from './account';
export { booking } from './booking';
export { common } from './common';
export { location } from './location';
export { map } from './map';
export { orders } from './orders';
export { signIn } from './sign-in';
