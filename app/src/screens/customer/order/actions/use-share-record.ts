import { type Printable, recordRoutes, toRequest } from '@frostlane/core';
import { useState } from 'react';
import { useSession } from '../../../../features/session';
import { t } from '../../../../i18n';

interface Sharing {
  busy: boolean;
  error?: { message: string };
}

/** The page carries its fonts and the time of issue, so it is fetched each time and never cached. */
export function useShareRecord(id: string): [share: () => Promise<void>, Sharing] {
  const { http, device } = useSession();
  const [state, setState] = useState<Sharing>({ busy: false });

  async function share(): Promise<void> {
    setState({ busy: true });
    const { data, error } = await http(toRequest(recordRoutes.get, { id }));
    try {
      if (!error) await device.sharing.sharePdf(data as Printable);
      setState({ busy: false, error });
    } catch {
      setState({ busy: false, error: { message: t('order.record.failed') } });
    }
  }

  return [share, state];
}
