import which from 'which';

/** Chromium otherwise draws its address bar's pop-ups for each context, and calls its maker's services. */
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'PaintHolding',
  'HttpsUpgrades',
];

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions(args = []) {
  const executablePath =
    process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: [`--disable-features=${UNWANTED_FEATURES.join()}`, ...args] };
}
