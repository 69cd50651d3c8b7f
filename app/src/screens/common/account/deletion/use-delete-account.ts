import { forgetDraft } from '../../../../features/booking';
import { forgetNotifications } from '../../../../features/notifications';
import { useSession } from '../../../../features/session';
import { forgetQueue, useWaitingCount } from '../../../../features/stage-queue';
import { type Failure, isUnanswered } from '../../../../services/http';
import { useUser } from '../../../../store/endpoints/account';
import { useRequestDeletionMutation } from '../../../../store/endpoints/deletion';

/** What an ordinary sign-out leaves on the phone for the user's return. */
const LEFT_FOR_RETURN = [forgetDraft, forgetQueue, forgetNotifications];

interface Deletion {
  confirm(): Promise<void>;
  deleting: boolean;
  failure?: Failure;
}

export function useDeleteAccount(): Deletion {
  const { device, end } = useSession();
  const { id } = useUser();
  const nothingWaits = useWaitingCount() === 0;
  const [request, { isLoading, error }] = useRequestDeletionMutation();

  async function confirm(): Promise<void> {
    const failure = (await request()).error as Failure | undefined;
    // With no answer the account may be gone all the same, and then there is no second chance to clear up.
    if (failure && !(isUnanswered(failure) && nothingWaits)) return;
    const clearing = Promise.allSettled(LEFT_FOR_RETURN.map((forget) => forget(device.storage, id)));
    if (!failure) end();
    await clearing;
  }

  return { confirm, deleting: isLoading, failure: error as Failure | undefined };
}
