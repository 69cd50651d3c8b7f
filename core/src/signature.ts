import { z } from 'zod';

/** A signature's points are whole numbers inside this box, whatever the size of the pad. */
export const SIGNATURE_BOX = { width: 600, height: 300 };

const MAX_STROKES = 100;
const MAX_POINTS = 2000;
const TOO_LONG = 'That signature is too long. Clear it and sign again';

const coordinate = (max: number) => z.int('Give a signature as strokes of [x, y] points').min(0).max(max);
const pointSchema = z.tuple([coordinate(SIGNATURE_BOX.width), coordinate(SIGNATURE_BOX.height)]);

/** Numbers only, so that nothing a phone sends can become markup on a printed page. */
export const signatureSchema = z
  .array(z.array(pointSchema).min(1), 'Give a signature as strokes of [x, y] points')
  .max(MAX_STROKES, TOO_LONG)
  .refine((strokes) => strokes.flat().length <= MAX_POINTS, TOO_LONG);
export type Signature = z.infer<typeof signatureSchema>;

/** Scales what was drawn on a pad into the box, and thins it until the server is sure to take it. */
export function fitSignature(drawn: Signature, pad: { width: number; height: number }): Signature {
  const { width, height } = SIGNATURE_BOX;
  const scale = Math.min(width / pad.width, height / pad.height);
  const fit = (value: number, max: number): number => Math.max(0, Math.min(max, Math.round(value * scale)));

  const strokes = drawn.filter((stroke) => stroke.length > 0).slice(0, MAX_STROKES);
  // Each stroke keeps both its ends, on top of its share of the rest.
  const step = Math.ceil(strokes.flat().length / (MAX_POINTS - 2 * MAX_STROKES));
  return strokes.map((stroke) =>
    stroke
      .filter((_, index) => index % step === 0 || index === stroke.length - 1)
      .map(([x, y]) => [fit(x, width), fit(y, height)]),
  );
}

/** The `d` of an SVG path. Stroke it with round caps, which show a single point as a dot. */
export function signaturePath(signature: Signature): string {
  return signature
    .map((stroke) => `M${stroke.map(([x, y]) => `${x} ${y}`).join('L')}${stroke.length === 1 ? 'h0' : ''}`)
    .join('');
}
