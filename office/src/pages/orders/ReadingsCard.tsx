import { formatTemperature, judgeTemperature, type Order, type TempVerdict, words } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useSpelling } from '../../shell/context';

const VERDICTS: Record<TempVerdict, string> = {
  in_range: 'In range',
  too_warm: 'Too warm',
  too_cold: 'Too cold',
};

export function ReadingsCard({ order: { readings, tempClass } }: { order: Order }): ReactNode {
  const { when } = useSpelling();
  return (
    <Card title="Temperature" aside={<Chip tone={tempClass} label={words.tempRange[tempClass]} />}>
      <ol className="grid grid-cols-[repeat(auto-fill,minmax(120px,1fr))] gap-2 empty:hidden">
        {readings.map(({ id, valueC, at }) => {
          const verdict = judgeTemperature(tempClass, valueC);
          return (
            <li
              key={id}
              className={`rounded-xl px-3 py-2 text-caption ${verdict === 'in_range' ? 'bg-tile' : 'bg-danger-tint text-danger'}`}
            >
              <p className="text-body font-semibold">{formatTemperature(valueC)}</p>
              <p className="font-medium">{VERDICTS[verdict]}</p>
              <p className="text-muted">{when(at)}</p>
            </li>
          );
        })}
      </ol>
      <p className="text-label text-muted">
        {readings.length > 0 ? 'Readings are typed by the driver.' : 'The driver has logged no reading.'}
      </p>
    </Card>
  );
}
