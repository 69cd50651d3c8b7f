/** One number of a door. */
interface HouseNumber {
  value: number;
  /** As it is written, with any suffix: "1447", "264 BIS", "12b". */
  text: string;
}

/** A range such as "10-14" that is wider than this is more likely a number and a flat. */
const WIDEST_RANGE = 20;

export function houseNumbersOf(numbers: string): HouseNumber[] {
  const found: HouseNumber[] = [];
  for (const part of numbers.split(/[,;]/)) {
    const text = part.trim();
    const [, first, last] = /^\D{0,2}(\d{1,6})(?:\s*-\s*(\d{1,6})$)?/.exec(text) ?? [];
    if (!first) continue;
    const value = Number(first);
    const span = Number(last) - value;
    found.push({ value, text });
    if (!(span > 0 && span <= WIDEST_RANGE)) continue;
    const step = span % 2 === 0 ? 2 : 1;
    for (let next = step; next <= span; next += step) found.push({ value: value + next, text });
  }
  return found;
}

/** A street with the first of its door's numbers. */
export const addressOf = (street: string, numbers?: string): string =>
  numbers ? `${street} ${houseNumbersOf(numbers)[0]?.text ?? numbers}` : street;
