import { z } from 'zod';
import type { Job } from '../jobs/job';

const aboutOrder = z.object({ orderId: z.string() });
const aboutDriver = z.object({ driverId: z.string() });
const aboutLicence = aboutDriver.extend({ licenceExpiry: z.string() });

export type AboutOrder = z.infer<typeof aboutOrder>;
export type AboutDriver = z.infer<typeof aboutDriver>;
export type AboutLicence = z.infer<typeof aboutLicence>;

export const NOTIFY_OF_OFFER: Job<AboutOrder> = { name: 'notify_of_offer', payload: aboutOrder };
export const END_OFFER: Job<AboutOrder> = { name: 'end_offer', payload: aboutOrder };
export const REMIND_OF_JOB: Job<AboutOrder> = { name: 'remind_of_job', payload: aboutOrder };
export const RELEASE_UNSTARTED: Job<AboutOrder> = { name: 'release_unstarted', payload: aboutOrder };
export const WARN_OF_LICENCE: Job<AboutLicence> = { name: 'warn_of_licence', payload: aboutLicence };
export const REVIEW_STANDING: Job<AboutDriver> = { name: 'review_standing', payload: aboutDriver };
