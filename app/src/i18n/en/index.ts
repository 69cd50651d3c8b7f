export { words } from '@frostlane/core';
export { account } from './account';
export { booking } from './booking';
export { common } from './common';
export { orders } from './orders';
export { signIn } from './sign-in';
