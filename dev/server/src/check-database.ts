import { runProgram } from '@frostlane/server/startup';
import { createThrowawayDatabase } from './databases';

// One message that gives the fix, in place of the same failure from every test.
await runProgram(async () => {
  const database = await createThrowawayDatabase();
  await database.drop();
});
