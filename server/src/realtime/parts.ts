/** PostgreSQL takes notifications of under 8,000 bytes, and a part has a short heading. */
const PART_LENGTH = 7900;

const escapeUnit = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Cuts a value into notifications. Each holds the sender's name, its index, the count and some JSON. */
export function toParts(sender: string, value: unknown): string[] {
  // In ASCII a character is a byte, and the text can be cut anywhere.
  const text = JSON.stringify(value).replace(/[^ -~]/g, escapeUnit);
  const count = Math.ceil(text.length / PART_LENGTH);
  return Array.from({ length: count }, (_, index) =>
    [sender, index, count, text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)].join('\n'),
  );
}

/** Gives the value with its last part. Notifications of one transaction arrive together and in order. */
export function partAssembler<Value>(): (part: string) => Value | undefined {
  const pieces: string[] = [];
  return (part) => {
    const [, index, count, piece = ''] = part.split('\n');
    // A lost connection may have left half a value behind.
    if (index === '0') pieces.length = 0;
    pieces.push(piece);
    return pieces.length === Number(count) ? JSON.parse(pieces.splice(0).join('')) : undefined;
  };
}
