import { expect, test } from 'vitest';
import {
  canMove,
  isActiveJob,
  isLicenceValid,
  judgeTemperature,
  METRES_A_DEGREE,
  misfit,
  nextStage,
  onServerClock,
  ORDER_STATUSES,
  stopsAreApart,
} from '../src';

test('a driver goes through the stages one by one', () => {
  const walked = [];
  for (let stage = nextStage('assigned'); stage; stage = nextStage(stage)) walked.push(stage);
  expect(walked).toEqual(['at_pickup', 'in_transit', 'at_dropoff', 'delivered']);
});

test('a customer cancels only until the driver reaches the pickup', () => {
  const cancellable = ORDER_STATUSES.filter((status) => canMove(status, 'cancelled', 'customer'));
  expect(cancellable).toEqual(['requested', 'unassigned', 'assigned']);
});

test('a job is active from setting off until the drop-off', () => {
  const active = ORDER_STATUSES.filter((status) => isActiveJob({ status, startedAt: new Date(0) }));
  expect(active).toEqual(['assigned', 'at_pickup', 'in_transit', 'at_dropoff']);
  expect(isActiveJob({ status: 'assigned', startedAt: null })).toBe(false);
});

test.each([
  ['chilled', 0, 'in_range'],
  ['chilled', 5, 'in_range'],
  ['chilled', -0.1, 'too_cold'],
  ['chilled', 5.1, 'too_warm'],
  ['frozen', -18, 'in_range'],
  ['frozen', -17.9, 'too_warm'],
])('%s cargo at %d °C is %s', (tempClass, valueC, verdict) => {
  expect(judgeTemperature(tempClass, valueC)).toBe(verdict);
});

test('a vehicle takes a load up to each of its limits', () => {
  const truck = { maxWeightKg: 800, maxPallets: 2, minTempC: -18 };
  const load = { weightKg: 800, pallets: 2, tempClass: 'frozen' };
  expect(misfit(truck, load)).toBeUndefined();
  expect(misfit(truck, { ...load, weightKg: 800.01 })).toBe('weightKg');
  expect(misfit(truck, { ...load, pallets: 3 })).toBe('pallets');
  expect(misfit({ ...truck, minTempC: -17.9 }, load)).toBe('tempClass');
});

test("a licence holds through its last day in the operator's zone", () => {
  expect(isLicenceValid('2027-03-01', 'America/Montevideo', new Date('2027-03-02T02:59:59Z'))).toBe(true);
  expect(isLicenceValid('2027-03-01', 'America/Montevideo', new Date('2027-03-02T03:00:00Z'))).toBe(false);
});

test.each([
  ['a day behind', '2027-02-28T11:55:00Z', '2027-02-28T12:00:00Z'],
  ['ten minutes ahead', '2027-03-01T12:05:00Z', '2027-03-01T12:10:00Z'],
  ['31 s behind', '2027-03-01T11:54:29Z', '2027-03-01T11:59:29Z'],
  ['right, on a slow network', '2027-03-01T11:55:00Z', '2027-03-01T11:59:30Z'],
])("a phone's clock that is %s gives the true time", (_, at, sentAt) => {
  const now = new Date('2027-03-01T12:00:00Z');
  expect(onServerClock({ at, sentAt }, now)).toEqual(new Date('2027-03-01T11:55:00Z'));
});

test.each([
  [99.9, false],
  [100.1, true],
])('stops that are %d m apart make a trip: %s', (metres, apart) => {
  const pickup = { lat: -34.9, lng: -56.2 };
  const dropoff = { ...pickup, lat: pickup.lat + metres / METRES_A_DEGREE };
  expect(stopsAreApart({ pickup, dropoff })).toBe(apart);
});
