import type { BusinessType, Money, PaymentMethod, Role, VehicleLimits, VehicleType } from '@frostlane/core';
import type { Generated } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    serial: Generated<number>;
    authSubject: string | null;
    role: Role | null;
    name: Generated<string>;
    phone: Generated<string>;
    businessName: string | null;
    businessType: BusinessType | null;
    preferredPayment: PaymentMethod | null;
    notificationsOn: Generated<boolean>;
    /** Null means the default in `terms`. */
    creditLimit: Money | null;
    createdAt: Date;
    deletionRequestedAt: Date | null;
    erasedAt: Date | null;
  };
  drivers: {
    userId: string;
    licenceExpiry: string;
    online: Generated<boolean>;
    suspended: Generated<boolean>;
  };
  vehicles: VehicleLimits & {
    id: Generated<string>;
    driverId: string;
    plate: string;
    type: VehicleType;
    approved: boolean;
  };
}
