import type { LatLng } from '@frostlane/core';

const DECIMAL = String.raw`\d{1,3}[.,]\d+\s*°?`;
const SEXAGESIMAL = String.raw`\d{1,3}\s*°\s*[\d.]+\s*['′’]\s*(?:[\d.]+\s*["″”])?`;
const angle = (sides: string): string => String.raw`([-+−–]?\s*(?:${SEXAGESIMAL}|${DECIMAL})\s*[${sides}]?)`;
const PAIR = new RegExp(String.raw`^\(?${angle('NS')}[\s,;]+${angle('EWO')}\)?$`, 'i');
/** The point in a link that a maps app shares. */
const IN_LINK = /^(?:geo:|https?:\S*?[@=])(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i;

function degreesOf(text: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (text.replace(',', '.').match(/[\d.]+/g) ?? []).map(Number);
  return (degrees + minutes / 60 + seconds / 3600) * (/[-−–SWO]/i.test(text) ? -1 : 1);
}

/** Reads "-34.9057, -56.2047", "-34,9057 -56,2047", 34°54'20"S 56°12'17"W, or a link that holds a point. */
export function typedCoordinates(typed: string): LatLng | undefined {
  const text = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  const [, lat, lng] = PAIR.exec(text) ?? IN_LINK.exec(text) ?? [];
  return lat && lng ? { lat: degreesOf(lat), lng: degreesOf(lng) } : undefined;
}
