import { colors } from '@frostlane/core/theme';
import type { ReactElement } from 'react';

const HEXAGON =
  'M44 4.3a8 8 0 0 1 8 0l31.8 18.4a8 8 0 0 1 4 6.9v36.8a8 8 0 0 1-4 6.9L52 91.7a8 8 0 0 1-8 0L12.2 73.3a8 8 0 0 1-4-6.9V29.6a8 8 0 0 1 4-6.9z';
const FLAKE_ARM = 'M48 48V21M41.5 25.9L48 32.3L54.5 25.9';

export function Logo(): ReactElement {
  return (
    <svg viewBox="0 0 96 96" width={42} height={42} aria-hidden>
      <path d={HEXAGON} fill={colors.ink} />
      <g stroke={colors.brand} strokeWidth={4.6} strokeLinecap="round" strokeLinejoin="round" fill="none">
        {[0, 60, 120, 180, 240, 300].map((angle) => (
          <path key={angle} d={FLAKE_ARM} transform={`rotate(${angle} 48 48)`} />
        ))}
      </g>
    </svg>
  );
}
