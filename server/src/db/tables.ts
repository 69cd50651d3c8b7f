import type { Kysely } from 'kysely';
import type { AuthTables } from '../auth/tables';
import type { DispatchTables } from '../dispatch/tables';
import type { JobTables } from '../jobs/tables';
import type { NotificationTables } from '../notifications/tables';
import type { OfficeTables } from '../office/tables';
import type { OrderTables } from '../orders/tables';
import type { PaymentTables } from '../payments/tables';
import type { PlaceTables } from '../places/tables';
import type { SupportTables } from '../support/tables';
import type { TemperatureTables } from '../temperature/tables';
import type { TrackingTables } from '../tracking/tables';
import type { UserTables } from '../users/tables';
import type { VehicleTables } from '../vehicles/tables';

export interface Tables
  extends
    AuthTables,
    DispatchTables,
    JobTables,
    NotificationTables,
    OfficeTables,
    OrderTables,
    PaymentTables,
    PlaceTables,
    SupportTables,
    TemperatureTables,
    TrackingTables,
    UserTables,
    VehicleTables {}

export type Db = Kysely<Tables>;
