import { Fragment, type ReactNode } from 'react';
import { useAddress } from '../store/use-address';
import { Tabs } from './filters';

/** Shows one of several parts of a page, by the `tab` in its address. */
export function Panels({
  panels,
}: {
  panels: Record<string, [label: string, content: ReactNode]>;
}): ReactNode {
  const names = Object.keys(panels);
  const chosen = useAddress().choice('tab', names) ?? names[0] ?? '';
  const labels = Object.entries(panels).map(([name, [label]]) => [name, label]);
  return (
    <>
      <Tabs name="tab" label="What to show" options={Object.fromEntries(labels)} />
      <Fragment key={chosen}>{panels[chosen]?.[1]}</Fragment>
    </>
  );
}
