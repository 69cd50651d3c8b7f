import { lockOrder } from '../../src/orders/lock';
import { moveOrder } from '../../src/orders/move';
import { transact } from '../../src/services';

/** Changes an order's status as a member of staff, past the checks of any one route. */
export const moveAsStaff = ({ server, admin }, { id }, move) =>
  transact(server.services, async (work) =>
    moveOrder(work, await lockOrder(work, id), { by: { id: admin.id, role: 'admin' }, ...move }),
  );
