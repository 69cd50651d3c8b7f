export * from './board';
export * from './customers';
export * from './drivers';
export * from './members';
export * from './orders';
export type { Party, Person } from './shapes';
export * from './tariffs';
export * from './tickets';
