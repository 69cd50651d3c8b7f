import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import * as fields from '../src/fields';
import { ODD_VALUES, oddValues } from './odd-values';

const { requiredText, optionalText, dayField, parseOrderNumber, parseTransferReference, formatPhone } =
  fields;

const PARSERS = Object.entries({
  ...fields,
  requiredText: requiredText(100, 'Missing'),
  optionalText: optionalText(100),
  dayField: dayField('Missing'),
  parseOrderNumber: z.string().transform(parseOrderNumber),
  parseTransferReference: z.string().transform(parseTransferReference),
  formatPhone: z.string().transform(formatPhone),
}).filter(([, parser]) => parser instanceof z.ZodType);

// A pattern that backtracks would take minutes over one of these.
const LONG = ['1', ' ', '1,', '-'].map((unit) => `1${unit.repeat(300_000 / unit.length)}!`);

test.for(PARSERS)('%s answers anything with a value or a message', ([, parser]) => {
  const examples = [...ODD_VALUES, ...LONG, `#${LONG[1].slice(1)}`].map((value) => [value]);
  fc.assert(
    fc.property(oddValues, (typed) => {
      const { data, error } = parser.safeParse(typed);
      if (error) expect(error.issues[0].message).toMatch(/\w/);
      else if (typeof data === 'number') expect(Number.isFinite(data)).toBe(true);
    }),
    { numRuns: 500, examples },
  );
});
