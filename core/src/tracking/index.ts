export * from './fixes';
export * from './freshness';
export * from './geometry';
export * from './next-stop';
export * from './place-on-route';
export * from './route-line';
