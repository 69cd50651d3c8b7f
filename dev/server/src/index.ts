export * from './client';
export * from './databases';
export * from './desk/desk';
export * from './expo';
export * from './link';
export * from './local-server';
export * from './mailbox';
export * from './sample/week';
