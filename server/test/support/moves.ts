import { lockOrder } from '../../src/orders/lock';
import { moveOrder } from '../../src/orders/move';
import { transact } from '../../src/services';

/** Runs `act(work, caller)` as a member of staff, past the checks of any one route. */
export const asStaff = ({ server, admin }, act) =>
  transact(server.services, (work) => act(work, { id: admin.id, role: 'admin' }));

export const moveAsStaff = (carrier, { id }, move) =>
  asStaff(carrier, async (work, by) => moveOrder(work, await lockOrder(work, id), { by, ...move }));
