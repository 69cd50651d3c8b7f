import { z } from 'zod';
import { tidy } from './text';

/** One of some codes, in any case and with any separator: "Small van" is `small_van`. */
export function choiceField<Code extends string>(
  codes: readonly Code[],
  missing: string,
  aliases?: ReadonlyMap<string, NoInfer<Code>>,
): z.ZodType<Code, Code> {
  function spell(given: Code): unknown {
    if (typeof given !== 'string') return given;
    const code = tidy(given)
      .toLowerCase()
      .replace(/[\s/-]+/g, '_');
    return aliases?.get(code) ?? code;
  }
  return z.preprocess(spell, z.literal(codes, missing));
}
