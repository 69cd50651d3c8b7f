import { type ReactNode, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Dialog } from '../../../../components/Dialog';
import { RoundButton } from '../../../../components/RoundButton';
import { draftCleared } from '../../../../features/booking';
import { t } from '../../../../i18n';

export function StartOver(): ReactNode {
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RoundButton
        icon="trash-can-outline"
        label={t('booking.route.clear')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          icon="trash-can-outline"
          title={t('booking.route.clearTitle')}
          body={t('booking.route.clearBody')}
          confirm={{
            kind: 'danger',
            label: t('booking.route.clearConfirm'),
            onPress: () => dispatch(draftCleared()),
          }}
          dismiss={{ label: t('booking.route.keep'), onPress: () => setAsking(false) }}
        />
      )}
    </>
  );
}
