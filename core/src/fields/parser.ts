import type { z } from 'zod';

export type Parsed<Value> = { value: Value } | { problem: string };

/** Lets a parser of typed input be a zod transform. */
export function parsedBy<Typed, Value>(parse: (typed: Typed) => Parsed<Value>) {
  return (typed: Typed, context: z.RefinementCtx): Value => {
    const parsed = parse(typed);
    if ('value' in parsed) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.problem, continue: false });
    return undefined as never;
  };
}
