export * from './customers';
export * from './drivers';
