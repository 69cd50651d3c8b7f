import { type LngLat, type RoadRoute, splitRoute } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import { memo, type ReactNode } from 'react';
import { useDevice } from '../../features/session';

const LOOKS = {
  ahead: { color: colors.ink, width: 5 },
  travelled: { color: colors['input-line'], width: 5 },
  /** The trip itself, while the vehicle is still on its way to the pickup. */
  later: { color: colors.muted, width: 2.5 },
};

const NOTHING: LngLat[] = [];

interface Props {
  kind: keyof typeof LOOKS;
  /** For a line whose kind changes. */
  id?: string;
  line?: LngLat[];
}

/** Keep it mounted when it has no line, so that it keeps its place among the others. */
export const RouteLine = memo(function RouteLine({ kind, id = kind, line = NOTHING }: Props): ReactNode {
  const { Line } = useDevice().map;
  return <Line id={`route-${id}`} line={line} {...LOOKS[kind]} />;
});

interface SplitProps {
  route: RoadRoute | null;
  travelledM: number;
}

export const SplitLine = memo(function SplitLine({ route, travelledM }: SplitProps): ReactNode {
  const parts = route && splitRoute(route, travelledM);
  return (
    <>
      <RouteLine kind="travelled" line={parts?.travelled} />
      <RouteLine kind="ahead" line={parts?.remaining} />
    </>
  );
});
