export * from './customers';
export * from './drivers';
export * from './tickets';
