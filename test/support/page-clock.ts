/** Playwright's clock, and requests that time out by it: Chromium's own time-out follows real time. */
export async function installPageClock(page) {
  await page.clock.install();
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (this.timeout > 0) {
        const timer = setTimeout(() => {
          this.dispatchEvent(new ProgressEvent('timeout'));
          this.abort();
        }, this.timeout);
        this.addEventListener('loadend', () => clearTimeout(timer));
        this.timeout = 0;
      }
      send.call(this, body);
    };
  });
}
