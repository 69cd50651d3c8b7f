import type { ReactNode } from 'react';
import { Card } from '../Card';
import { Icon } from '../Icon';

interface Props {
  chosen: boolean;
  onPress(): unknown;
  className?: string;
  children: ReactNode;
}

/** One of a set of choices, inside a view whose role is `radiogroup`. */
export function OptionCard({ chosen, ...card }: Props): ReactNode {
  return <Card role="radio" aria-checked={chosen} tone={chosen ? 'active' : 'plain'} {...card} />;
}

export function OptionMark({ chosen }: Pick<Props, 'chosen'>): ReactNode {
  return <Icon name={chosen ? 'check-circle' : 'circle-outline'} color={chosen ? 'ink' : 'input-line'} />;
}
