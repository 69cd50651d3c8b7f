import { fileURLToPath } from 'node:url';

const besideSource = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const BUNDLED_REGION = besideSource('../data/montevideo.osm.pbf');
export const OFFICE_BUILD = besideSource('../../office/dist');
