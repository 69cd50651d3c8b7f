import { recordRoutes } from '@frostlane/core';
import type { ReactNode } from 'react';
import { PrintPage } from '../../components/PrintPage';
import { useRecordId } from '../../store/use-address';
import { useRead } from '../../store/use-read';

export function RecordPage(): ReactNode {
  const id = useRecordId();
  const read = useRead(recordRoutes.get, { id }, { follows: [id] });
  return <PrintPage title="Delivery record" parent={`/orders/${id}`} read={read} />;
}
