export * from './choices';
export * from './codes';
export * from './contact';
export * from './dates';
export * from './numbers';
export * from './text';
