import AsyncStorage from '@react-native-async-storage/async-storage';
import { openTold } from '../src/features/notifications/told';

const onDay = (day, read = false) => ({ id: `n${day}`, at: `2047-01-0${day}T12:00:00.000Z`, read });

test('a notification is news once, whichever way it comes, also across a restart', async () => {
  const told = await openTold(AsyncStorage, 'user');
  expect(told.siftInbox([onDay(3), onDay(2)])).toEqual([]);
  expect(told.siftInbox([onDay(2), onDay(1)])).toEqual([]);
  expect(told.siftMessage(onDay(4))).toEqual([onDay(4)]);

  const restarted = await openTold(AsyncStorage, 'user');
  const inbox = [onDay(7), onDay(6, true), onDay(5), onDay(4), onDay(2)];
  expect(restarted.siftInbox(inbox)).toEqual([onDay(5), onDay(7)]);
  expect(restarted.siftMessage(onDay(7))).toEqual([]);
});
