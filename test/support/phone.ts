import { gpsEntries } from '@frostlane/stand-ins/gps-controls';
import { expect } from '@playwright/test';
import { look } from './look';

const TAPPABLE = ['button', 'tab', 'radio', 'switch', 'checkbox', 'link'];

/** Screens that are covered or on another tab stay in the page, hidden from assistive technology. */
const onScreen = (found) =>
  found.locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]').filter({ visible: true });

/** A page, with the few things that a person does to a phone. */
export function asPhone(page, link) {
  const phone = Object.assign(page, {
    link,
    taps: 0,
    text: (text) => onScreen(page.getByText(text, { exact: true })),
    control: (name, roles = TAPPABLE) =>
      roles.map((role) => page.getByRole(role, { name, exact: true })).reduce((any, next) => any.or(next)),
    field: (label) => onScreen(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))),
    async tap(name, role) {
      phone.taps++;
      await phone.control(name, role && [role]).click();
    },
    enter: (label, text) => phone.field(label).fill(text),
    sees: (text) => expect(phone.text(text).first()).toBeVisible(),
    seesNo: (text) => expect(phone.text(text)).toHaveCount(0),
    /** Sets any of the simulated GPS's controls. */
    gps: (controls) =>
      page.evaluate(
        (entries) => entries.forEach(({ name, value }) => localStorage.setItem(name, value)),
        gpsEntries('test', controls),
      ),
    look: (name) => look(page, name),
  });
  return phone;
}
