import * as core from '@frostlane/core';

/** Every route that core declares, by a name such as "GET /orders/:id". */
export const DECLARED = new Map(
  Object.entries(core)
    .filter(([name]) => name.endsWith('Routes'))
    .flatMap(([, routes]) => Object.values(routes))
    .map((route) => [`${route.method} ${route.path}`, route]),
);
