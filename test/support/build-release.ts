import { buildWorkspace } from '@frostlane/dev-server/build';

/** Journeys open the back office as the server serves it, and run the built `staff:add`. */
export default async function buildRelease() {
  await Promise.all([buildWorkspace('office'), buildWorkspace('server')]);
}
