import type { ReactNode, Ref } from 'react';
import { type ScrollView, View } from 'react-native';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useLargeText, useNarrowScreen } from '../../../components/text-size';
import { STEPS } from '../../../features/booking';
import { t } from '../../../i18n';

interface Props {
  step: (typeof STEPS)[number];
  header?: ReactNode;
  /** Scrolls with the page, above the step's title. */
  above?: ReactNode;
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function StepScreen({ step, header, above, children, ...screen }: Props): ReactNode {
  const reached = STEPS.indexOf(step);
  const large = useLargeText();
  const narrow = useNarrowScreen();
  return (
    <Screen
      header={header ?? <Header back title={t('booking.title')} />}
      {...screen}
      offlineDetail={t('booking.offline')}
    >
      {above}
      <View className="gap-2">
        <View className={large ? '' : 'flex-row items-center justify-between gap-2'}>
          <Text role="heading" variant={narrow ? 'heading' : 'title'} className="shrink">
            {t(`booking.steps.${step}`)}
          </Text>
          <Text variant="detail" color="muted" className="shrink-0">
            {t('booking.step', { step: reached + 1, steps: STEPS.length })}
          </Text>
        </View>
        <View className="flex-row gap-1.5">
          {STEPS.map((each, index) => (
            <View
              key={each}
              className={`h-[5px] flex-1 rounded-full ${index <= reached ? 'bg-brand' : 'bg-line'}`}
            />
          ))}
        </View>
      </View>
      {children}
    </Screen>
  );
}
