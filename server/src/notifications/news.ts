import type { Moved } from '../orders/move';
import type { Notice } from './notify';

/** What one person is told of a change of status. */
export interface News extends Pick<Notice, 'title' | 'urgent'> {
  /** They follow the order's number and destination. Those that do not apply are left out. */
  sentences?: (string | false | null | undefined)[];
}

export const reasonOf = ({ note }: Moved): string | undefined => note && `Reason: ${note}`;
