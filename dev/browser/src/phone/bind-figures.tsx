import { FIGURE } from '@frostlane/app/src/components/figures';
import type { ReactNode } from 'react';

/** Lines break as on a phone, but the page's text keeps ordinary spaces for whatever searches it. */
export const bindFigures = (text: string): ReactNode =>
  text.split(FIGURE).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  );
