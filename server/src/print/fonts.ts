import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);
const readPoppins = (file: string): Buffer => readFileSync(resolve(`@fontsource/poppins/${file}`));

const ranges: Record<string, string> = JSON.parse(readPoppins('unicode.json').toString());

function fontFace(subset: string, weight: number): string {
  const data = readPoppins(`files/poppins-${subset}-${weight}-normal.woff2`).toString('base64');
  return `@font-face { font-family: Poppins; font-weight: ${weight}; unicode-range: ${ranges[subset]};
    src: url(data:font/woff2;base64,${data}); }`;
}

/** Embedded, so that a page prints alike with no network. Other scripts use the device's own fonts. */
export const FONT_FACES = ['latin-ext', 'latin']
  .flatMap((subset) => [fontFace(subset, 400), fontFace(subset, 600)])
  .join('\n');
