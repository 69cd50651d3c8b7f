import { expect } from '@playwright/test';

export const rowOf = (phone, { number }) => phone.control(new RegExp(`^${number}`));

export async function openOrder(phone, order, list = 'Current') {
  await phone.tap('Orders', 'tab');
  await phone.tap(new RegExp(`${list}$`), 'tab');
  await rowOf(phone, order).click();
}

/** The whole timeline, each step by how it starts. */
export const seesTimeline = (phone, steps) =>
  expect(phone.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toHaveText(
    steps.map((step) => new RegExp(`^\\W*${step}`)),
  );

const ACTIONS = {
  call: 'Call driver',
  cancel: 'Cancel order',
  pay: /^Pay (from wallet|\$)/,
  retry: 'Retry',
  changeMethod: 'Change method',
  rate: '1 star',
  bookAgain: 'Book again',
  share: /^Share record/,
};

/** The Order screen offers these actions, and no other. */
export async function offersOnly(phone, expected) {
  const offered = async () => {
    const counts = await Promise.all(Object.values(ACTIONS).map((name) => phone.control(name).count()));
    return Object.keys(ACTIONS).filter((_, index) => counts[index] > 0);
  };
  await expect.poll(async () => (await offered()).sort()).toEqual(expected.toSorted());
}
