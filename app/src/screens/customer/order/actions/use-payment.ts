import type { Money, PaymentMethod } from '@frostlane/core';
import { useState } from 'react';
import { usePayOrderMutation } from '../../../../store/endpoints/order-actions';
import { useWalletQuery } from '../../../../store/endpoints/wallet';

interface Payment {
  pay(method: PaymentMethod): void;
  busy: boolean;
  available?: Money;
  /** The wallet was short, and `error` says by how much. */
  refused: boolean;
  error?: { message?: string };
}

/** A payment that succeeds changes the order, which takes away the control that made it. */
export function usePayment(id: string): Payment {
  const [send, { data, error, isLoading }] = usePayOrderMutation();
  const available = useWalletQuery().data?.available;
  const [triedWith, setTriedWith] = useState(available);
  // A refusal is no longer true once the balance has changed.
  const refusal = !isLoading && (triedWith ?? available) === available ? data?.message : null;
  return {
    pay(paymentMethod) {
      setTriedWith(available);
      void send({ id, paymentMethod });
    },
    busy: isLoading,
    available,
    refused: Boolean(refusal),
    error: refusal ? { message: refusal } : error,
  };
}
