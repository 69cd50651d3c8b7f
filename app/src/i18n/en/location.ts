export const location = {
  service: {
    title: 'Sharing your location',
    body: 'The customer can follow this job until you deliver it.',
  },
  line: {
    shared: 'Sharing your location',
    starting: 'Finding your location',
    offline: 'Location isn’t shared while offline',
  },
  notShared: {
    unasked: 'Location not shared: permission needed',
    denied: 'Location not shared: permission is off',
    approximate: 'Location not shared: precise location is off',
    gps_off: 'Location not shared: GPS is off',
    blocked: 'Location not shared: this phone blocks it',
    no_signal: 'Location not shared: no GPS signal',
    not_sent: 'Location not shared: can’t reach Frostlane',
  },
  allow: 'Allow',
  settings: 'Settings',
  cause: {
    denied: 'Location isn’t allowed for Frostlane.',
    approximate: 'Precise location is off for Frostlane.',
    gps_off: 'Location is switched off on this phone.',
  },
  page: {
    title: 'Share your location to go online',
    when: 'Only during a job',
    whenDetail: 'From the start of the job until delivery.',
    who: 'Only to those who need it',
    whoDetail: 'That job’s customer and our support team.',
    how: 'With the screen off too',
    howDetail: 'So you can use any navigation app.',
    ask: 'Continue',
    openSettings: 'Open settings',
    notNow: 'Not now',
  },
} as const;
