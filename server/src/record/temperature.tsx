import { formatTemperature, judgeTemperature, type Order, type Reading, words } from '@frostlane/core';
import type { ReactElement } from 'react';
import { TemperatureChart } from './chart';
import type { RecordProps } from './props';

const isOutside = ({ tempClass }: Order, { valueC }: Reading): boolean =>
  judgeTemperature(tempClass, valueC) !== 'in_range';

function verdictOf(order: Order): { tone: 'none' | 'passed' | 'flagged'; text: string } {
  const count = order.readings.length;
  if (count === 0) return { tone: 'none', text: 'No temperature was logged' };
  const outside = order.readings.filter((reading) => isOutside(order, reading)).length;
  const ofAll = `of ${count} ${count === 1 ? 'reading' : 'readings'}`;
  return outside > 0
    ? { tone: 'flagged', text: `Flagged: ${outside} ${ofAll} out of range` }
    : { tone: 'passed', text: `${count} ${ofAll} in range` };
}

export function Verdict({ order }: RecordProps): ReactElement {
  const { tone, text } = verdictOf(order);
  const values = order.readings.map(({ valueC }) => valueC);
  return (
    <p className={`verdict ${tone}`}>
      <strong>{text}</strong>
      <span>
        {words.tempClass[order.tempClass]}, {words.tempRange[order.tempClass]}
        {values.length > 1 &&
          ` · Lowest ${formatTemperature(Math.min(...values))} · Highest ${formatTemperature(Math.max(...values))}`}
      </span>
    </p>
  );
}

export function Readings({ order, times }: RecordProps): ReactElement | null {
  if (order.readings.length === 0) return null;
  return (
    <section>
      <figure>
        <h2>Cargo temperature</h2>
        <TemperatureChart order={order} times={times} />
        <figcaption className="muted">
          The shaded band is the allowed range{order.flagged && ', and ▲ marks a reading outside it'}. The
          driver typed each reading by hand.
        </figcaption>
      </figure>
      <ol className="readings">
        {order.readings.map((reading) => (
          <li key={reading.id} className={isOutside(order, reading) ? 'flagged' : undefined}>
            <time dateTime={reading.at}>{times.short(reading.at)}</time>
            <strong>
              {isOutside(order, reading) && '▲ '}
              {formatTemperature(reading.valueC)}
            </strong>
          </li>
        ))}
      </ol>
    </section>
  );
}
