import type { ArgsOf, userRoutes } from '@frostlane/core';

interface TestLogin {
  email: string;
  title: string;
  about: string;
  profile: ArgsOf<typeof userRoutes.saveProfile>;
}

export const STAFF_LOGIN = 'office@frostlane.test';

const driver = { role: 'driver', licenceExpiry: '2040-12-31' } as const;

export const TEST_LOGINS = {
  business: {
    email: 'bistro@frostlane.test',
    title: 'Sample Bistro',
    about: 'A week of orders, saved places and a funded wallet',
    profile: {
      role: 'customer',
      name: 'Chef Sample',
      phone: '+59894555010',
      businessName: 'Sample Bistro',
      businessType: 'restaurant_cafe',
    },
  },
  newcomer: {
    email: 'newcomer@frostlane.test',
    title: 'Newcomer',
    about: 'No orders, and an empty wallet',
    profile: { role: 'customer', name: 'Newcomer Sample', phone: '+59894555020' },
  },
  small_van: {
    email: 'van@frostlane.test',
    title: 'Small van',
    about: 'STP 4821',
    profile: {
      ...driver,
      name: 'Sample Van Driver',
      phone: '+59898111201',
      plate: 'STP 4821',
      vehicleType: 'small_van',
    },
  },
  medium_truck: {
    email: 'medium@frostlane.test',
    title: 'Medium truck',
    about: 'STP 1190',
    profile: {
      ...driver,
      name: 'Sample Truck Driver',
      phone: '+59898111202',
      plate: 'STP 1190',
      vehicleType: 'medium_truck',
    },
  },
  large_truck: {
    email: 'large@frostlane.test',
    title: 'Large truck',
    about: 'STP 7364',
    profile: {
      ...driver,
      name: 'Sample Haulier',
      phone: '+59898111203',
      plate: 'STP 7364',
      vehicleType: 'large_truck',
    },
  },
} satisfies Record<string, TestLogin>;
