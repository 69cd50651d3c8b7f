import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { FailureNotice } from '../../../../components/Notice';
import { RowIcon } from '../../../../components/RowIcon';
import { Spinner } from '../../../../components/Spinner';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useOnline } from '../../../../features/connection';
import { t } from '../../../../i18n';
import { useShareRecord } from './use-share-record';

export function ShareRecord({ id }: { id: string }): ReactNode {
  const online = useOnline();
  const [share, { busy, error }] = useShareRecord(id);
  return (
    <>
      <Touchable
        aria-busy={busy}
        disabled={!online || busy}
        onPress={share}
        className="flex-row items-center gap-3 rounded-card border border-line px-3.5 py-3"
      >
        <RowIcon name="file-document-check-outline" tone="soft" />
        <View className="flex-1">
          <Text variant="strong" color={online ? 'ink' : 'muted'}>
            {t('order.record.share')}
          </Text>
          <Text variant="detail" color="muted">
            {t(online ? 'order.record.holds' : 'common.needsConnection')}
          </Text>
        </View>
        {busy ? <Spinner /> : <Icon name="export-variant" color={online ? 'ink' : 'input-line'} />}
      </Touchable>
      <FailureNotice error={error} />
    </>
  );
}
