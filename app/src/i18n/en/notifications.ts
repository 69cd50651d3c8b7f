export const notifications = {
  title: 'Notifications',
  bell: 'Notifications, {{figure}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  none: 'Nothing new',
  noneBody: {
    customer: 'Each stage of an order, temperature alerts and answers from support arrive here.',
    driver: 'New offers, changes to your jobs and answers from support arrive here.',
  },
  open: 'Open notification: {{title}}',
  andMore: '+{{others}} more · {{body}}',
  dismiss: 'Dismiss',
  page: {
    title: 'Hear about it when it happens',
    stages: { title: 'Every stage', detail: 'From a driver accepting to the delivery.' },
    cargo: { title: 'Temperature alerts', detail: 'When a reading is out of range.' },
    offers: { title: 'New offers', detail: 'The first driver to accept gets the job.' },
    changes: { title: 'Changes to your jobs', detail: 'Cancellations, and pickups that are coming up.' },
    support: { title: 'Answers from support', detail: 'And never any advertising.' },
    ask: 'Continue',
    notNow: 'Not now',
  },
} as const;
