import { emailField } from '@frostlane/core';
import { openDatabase } from './db/connect';
import { readSettings, settingsSchema } from './settings';
import { runProgram, StartupError } from './startup';
import { addStaff } from './users/staff';

await runProgram(async () => {
  const email = emailField.safeParse(process.argv[2]).data;
  if (!email) throw new StartupError('Give an e-mail address: npm run staff:add -- name@example.com');

  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const { db } = await openDatabase(DATABASE_URL, console.error);
  const added = await addStaff({ db, now: new Date() }, email, 'admin');
  await db.destroy();

  if (!added)
    throw new StartupError(`${email} is a customer or a driver. Staff need an address of their own.`);
  console.log(`${email} is an administrator, and signs in with a code sent to that address.`);
});
