export const privacy = {
  title: 'Privacy',
  collected: {
    title: 'What we collect',
    customer: [
      'Your name, phone, business and the address you sign in with.',
      'Your saved places, payments and orders: addresses, contacts, cargo, and the recipient’s name and signature.',
      'Your location, only when you use it to fill in an address.',
    ],
    driver: [
      'Your name, phone, vehicle, licence expiry and the address you sign in with.',
      'Your jobs: their stages, temperature readings, fees and ratings.',
      'Your position during a job, also with the screen off. Between jobs it only measures the way to an offer, and is not kept.',
    ],
    everyone: [
      'Your tickets and notifications, and a token for this phone if you let it show notifications.',
      'No advertising or analytics data.',
    ],
  },
  seen: {
    title: 'Who sees it',
    customer: [
      'Drivers who are offered your order see its addresses and cargo. Only the one who takes it sees its contacts, until the job ends.',
    ],
    driver: [
      'A job’s customer sees your name, plate and readings. They see your phone until the job ends, and your position only while it is under way.',
    ],
    everyone: [
      'Our staff, to run deliveries, settle payments and answer you.',
      'Our e-mail and SMS providers carry your sign-in codes and urgent messages.',
      'Mapbox draws the map, so it learns your IP address and which area you look at.',
      'Everything between this app and Frostlane is encrypted on its way.',
    ],
  },
  kept: {
    title: 'How long we keep it',
    customer: ['The vehicle’s positions on your orders: {{pingDays}} days.'],
    driver: ['Your positions: {{pingDays}} days.'],
    everyone: [
      'The rest: until you delete your account. Your personal details are then erased within {{erasedDays}} days.',
      'Totals, timelines, ratings and temperature readings stay, without your name.',
    ],
  },
  mapCredit:
    'Map ©\u00a0Mapbox. Addresses, routes and map data ©\u00a0OpenStreetMap contributors, under the ODbL.',
  version: 'Frostlane {{version}}',
} as const;
