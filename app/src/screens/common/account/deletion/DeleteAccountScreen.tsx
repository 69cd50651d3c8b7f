import { ERASED_WITHIN_DAYS } from '@frostlane/core';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { Dialog } from '../../../../components/Dialog';
import { Submit } from '../../../../components/form/Submit';
import { Header } from '../../../../components/Header';
import { Loadable } from '../../../../components/Loadable';
import { FailureNotice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { t } from '../../../../i18n';
import { useRole } from '../../../../store/endpoints/account';
import { useLooseEndsQuery } from '../../../../store/endpoints/deletion';
import { Points } from '../Points';
import { BlockedDialog, BlockedNotice, MoneyToSettle } from './loose-ends';
import { useDeleteAccount } from './use-delete-account';

function LastQuestion({ onClose }: { onClose(): void }): ReactNode {
  const { confirm, deleting, failure } = useDeleteAccount();
  const { orderId, orderNumber } = failure?.details ?? {};
  if (orderId && orderNumber) return <BlockedDialog id={orderId} number={orderNumber} onClose={onClose} />;
  return (
    <Dialog
      icon="trash-can-outline"
      title={t('deletion.question')}
      body={t('deletion.final')}
      confirm={{ kind: 'danger', label: t('deletion.confirm'), busy: deleting, onPress: confirm }}
      dismiss={{ label: t('deletion.keep'), onPress: onClose }}
    >
      <FailureNotice error={failure} />
    </Dialog>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const role = useRole();
  const looseEnds = useLooseEndsQuery();
  const [asking, setAsking] = useState(false);
  // A refusal in the dialog is outdated once the user has been to the order.
  useFocusEffect(useCallback(() => () => setAsking(false), []));

  const footer = looseEnds.data && (
    <Submit
      kind="danger"
      label={t('deletion.action')}
      disabled={looseEnds.data.blockingOrder !== null}
      onPress={() => setAsking(true)}
    />
  );

  return (
    <Screen header={<Header back title={t('deletion.title')} />} footer={footer}>
      <Loadable query={looseEnds}>
        {(ends) => (
          <>
            {ends.blockingOrder ? <BlockedNotice {...ends.blockingOrder} /> : <MoneyToSettle {...ends} />}
            <Points
              icon="eraser"
              title={t('deletion.goes.title', { days: ERASED_WITHIN_DAYS })}
              points={t(`deletion.goes.${role}`, { returnObjects: true })}
            />
            <Points
              icon="archive-outline"
              title={t('deletion.stays.title')}
              points={t(`deletion.stays.${role}`, { returnObjects: true })}
            />
          </>
        )}
      </Loadable>
      {asking && <LastQuestion onClose={() => setAsking(false)} />}
    </Screen>
  );
}
