import { SIGNATURE_BOX, signaturePath, type StaffOrder } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';

export function DeliveryCard({
  order: { status, recipientName, rating, signature },
}: {
  order: StaffOrder;
}): ReactNode {
  if (status !== 'delivered') return null;
  return (
    <Card title="Delivery">
      <Facts
        facts={{
          'Received by': recipientName,
          Rating: rating ? `${rating} of 5` : 'Not rated',
          Signature: signature ? (
            <svg
              role="img"
              aria-label="Signature"
              viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
              className="w-56 rounded-xl bg-tile fill-none stroke-ink"
            >
              <path
                d={signaturePath(signature)}
                strokeWidth={5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </svg>
          ) : (
            'None on file'
          ),
        }}
      />
    </Card>
  );
}
