import { addTo, setOf } from '../lists';

const PLAIN_LETTERS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Kinds of street and people's titles, each with its short forms. People often leave them out. */
const TITLES = `
  avenida/av/avda/avd/ave bulevar/boulevard/bv/bvar/blvr/blvd/br/bvd camino/cno/cam calle/cl pasaje/pje/psje
  rambla/rbla/rbl plaza/pza/pl ruta/rta carretera/ctra continuacion/cont peatonal/peat diagonal/diag
  general/gral/gen doctor/dr doctora/dra ingeniero/ing arquitecto/arq profesor/prof presidente/pte/pres
  coronel/cnel teniente/tte capitan/cap comandante/cte almirante/alte mariscal/mcal sargento/sgto
  brigadier/brig maestro/mtro maestra/mtra monsenor/mons presbitero/pbro escribano/esc don
  street/st avenue/ave/av road/rd drive/dr lane/ln square/sq place/pl court/ct highway/hwy strasse/str rue rua
`;
const SHORT_FORMS = `
  santa/sta santo/sto saint/st francisco/fco hermanos/hnos compania/cia nuestra/ntra senora/sra republica/rep/rpca
  north/n south/s east/e west/w mount/mt septiembre/setiembre
  primero/1 dos/2 tres/3 cuatro/4 cinco/5 seis/6 siete/7 ocho/8 nueve/9 diez/10 once/11 doce/12 trece/13 catorce/14
  quince/15 dieciseis/16 diecisiete/17 dieciocho/18 diecinueve/19 veinte/20 veintiuno/21 veintidos/22 veintitres/23
  veinticuatro/24 veinticinco/25 veintiseis/26 veintisiete/27 veintiocho/28 veintinueve/29 treinta/30
`;

const FILLERS = setOf('de del la las el los y e a al en da do di the of and at on no n nro num numero');
const CORNER_WORDS = setOf('y e con esq esquina and at corner x');
const TITLE_WORDS = setOf(TITLES.replaceAll('/', ' '));

const SYNONYMS = new Map<string, string[]>();
for (const group of `${TITLES} ${SHORT_FORMS}`.trim().split(/\s+/)) {
  const forms = group.split('/');
  for (const form of forms) for (const other of forms) if (other !== form) addTo(SYNONYMS, form, other);
}

/** Lower-case words and numbers, without accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  text
    .replace(/['’´`]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .match(/\p{L}+|\p{N}+/gu) ?? [];

export const synonymsOf = (word: string): string[] => SYNONYMS.get(word) ?? [];

export const marksCorner = (word: string): boolean => CORNER_WORDS.has(word);

export type WordKind = 'filler' | 'title' | 'number' | 'name';

export function kindOfWord(word: string): WordKind {
  if (/^\d+$/.test(word)) return 'number';
  if (FILLERS.has(word) || marksCorner(word) || /^[a-z]$/.test(word)) return 'filler';
  return TITLE_WORDS.has(word) ? 'title' : 'name';
}
