/** Chromium's own words for a refused request or a cut link, which journeys cause on purpose. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

export function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) errors.push(message.text());
  });
}
