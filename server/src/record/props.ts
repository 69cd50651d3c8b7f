import type { Order } from '@frostlane/core';
import type { RecordTimes } from './times';

export interface RecordProps {
  order: Order;
  times: RecordTimes;
}
