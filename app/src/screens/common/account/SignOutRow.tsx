import { type ReactNode, useState } from 'react';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { useSession } from '../../../features/session';
import { useActiveJob, useWaitingCount } from '../../../features/stage-queue';
import { t } from '../../../i18n';
import { useUser } from '../../../store/endpoints/account';
import { MenuLink } from './Menu';

function SignOutDialog({ onClose }: { onClose(): void }): ReactNode {
  const { signOut } = useSession();
  const { authSubject } = useUser();
  const count = useWaitingCount();
  const job = useActiveJob();
  return (
    <Dialog
      icon="logout"
      title={t('account.leaving.title')}
      body={t('account.leaving.body', { address: authSubject ?? '' })}
      confirm={
        count > 0 || job
          ? { kind: 'danger', label: t('account.leaving.anyway'), onPress: signOut }
          : { label: t('account.leaving.confirm'), onPress: signOut }
      }
      dismiss={{ label: t('account.leaving.stay'), onPress: onClose }}
    >
      {count > 0 && (
        <Notice
          tone="danger"
          icon="cloud-upload-outline"
          title={t('account.leaving.waiting', { count })}
          detail={t('account.leaving.waitingDetail')}
        />
      )}
      {job && <Notice tone="warning" title={t('account.leaving.job', { number: job.number })} />}
    </Dialog>
  );
}

export function SignOutRow(): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuLink icon="logout" label={t('account.signOut')} onPress={() => setAsking(true)} />
      {asking && <SignOutDialog onClose={() => setAsking(false)} />}
    </>
  );
}
