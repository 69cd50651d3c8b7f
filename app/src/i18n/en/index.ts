export { words } from '@frostlane/core';
export { account } from './account';
export { booking } from './booking';
export { common } from './common';
<<<<<<< Updated upstream
export { map } from './map';
=======
export { location } from './location';
>>>>>>> Stashed changes
export { orders } from './orders';
export { signIn } from './sign-in';
