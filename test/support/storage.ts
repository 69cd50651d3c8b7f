function fillOnce({ origin, stored }) {
  if (location.origin !== origin || localStorage.filled) return;
  for (const { name, value } of [...stored, { name: 'filled', value: 'yes' }])
    localStorage.setItem(name, value);
}

/** Playwright's `storageState` would open one more page for each context. */
export const startWithStorage = (context, origin, stored) =>
  context.addInitScript(fillOnce, { origin, stored });
