import {
  compareMoney,
  mayPayByInvoice,
  type Money,
  type PaymentMethod,
  subtractMoney,
} from '@frostlane/core';
import { useDraft } from '../../../../features/booking';
import { useUser } from '../../../../store/endpoints/account';
import { useRepeatsQuery } from '../../../../store/endpoints/booking';
import { useWalletQuery } from '../../../../store/endpoints/wallet';

interface PaymentChoice {
  /** The one picked, the preferred one or the last one. With none of those, the wallet if it is enough. */
  method: PaymentMethod | null;
  /** What the wallet lacks, when it is the method. */
  shortBy?: Money;
}

export function usePaymentChoice(price: Money | undefined): PaymentChoice {
  const user = useUser();
  const picked = useDraft().paymentMethod;
  const last = useRepeatsQuery().data?.lastPaymentMethod;
  const available = useWalletQuery().data?.available;

  const gap = price && available && subtractMoney(price, available);
  const shortBy = gap && compareMoney(gap, '0') > 0 ? gap : undefined;
  const firstTime = shortBy ? 'cash' : 'wallet';
  const method =
    [picked, user.preferredPayment, last].find(
      (each) => each && (each !== 'invoice' || mayPayByInvoice(user)),
    ) ?? (gap ? firstTime : null);
  return { method, shortBy: method === 'wallet' ? shortBy : undefined };
}
