import type { ReactNode } from 'react';
import { OptionCard, OptionMark } from '../../../components/form/OptionCard';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface Props {
  icon: IconName;
  label: string;
  chosen: boolean;
  onPress(): void;
}

export function ChoiceCard({ icon, label, chosen, onPress }: Props): ReactNode {
  return (
    <OptionCard chosen={chosen} onPress={onPress} className="flex-row items-center gap-3">
      <Icon name={icon} />
      <Text variant="medium" className="flex-1">
        {label}
      </Text>
      <OptionMark chosen={chosen} />
    </OptionCard>
  );
}
