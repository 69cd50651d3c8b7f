import { metresBetween, orderRoutes, PING_INTERVAL_MS, pointAlong } from '@frostlane/core';
import { expect } from '@playwright/test';

/** An accepted order, whose driver pings from a bare socket. */
export async function trackedOrder(carrier, status, changes) {
  const [customer, driver] = await Promise.all([carrier.customer(), carrier.driver()]);
  const { id } = await carrier.drive(driver, await carrier.book(customer, changes), status);
  const order = await customer.call(orderRoutes.get, { id });
  const socket = await carrier.listen(driver);

  async function ping(point, { age = 0, after = PING_INTERVAL_MS } = {}) {
    carrier.clock.skip(after);
    const at = new Date(carrier.clock.now().getTime() - age).toISOString();
    return (await socket.emitWithAck('ping', { orderId: id, ...point, at })).outcome;
  }
  return { customer, driver, order, ping, along: (metres) => pointAlong(order.route, metres) };
}

/** Opens an order from the list, and reads its map as a person does: by where things are between the pins. */
export async function openMap(phone, { number, pickup, dropoff }) {
  await phone.tap('Orders', 'tab');
  await phone.getByRole('button', { name: number }).click();
  const vehicle = phone.getByRole('img', { name: /^Vehicle/ });
  const pins = phone.getByRole('img', { name: /^(Pickup|Drop-off) pin/ });
  await expect(pins).toHaveCount(2);

  /** All in one frame, since the camera may be moving. */
  const spots = () =>
    pins.or(vehicle).evaluateAll((signs) =>
      Object.fromEntries(
        signs.map((sign) => {
          const { x, y, width, height } = sign.getBoundingClientRect();
          return [sign.ariaLabel.match(/\w+/)[0].toLowerCase(), { x: x + width / 2, y: y + height / 2 }];
        }),
      ),
    );
  const rescale = (value, [fromA, fromB], [toA, toB]) =>
    toA + ((value - fromA) / (fromB - fromA)) * (toB - toA);

  async function vehicleAt() {
    const { pickup: a, drop: b, vehicle: spot } = await spots();
    return {
      lng: rescale(spot?.x, [a.x, b.x], [pickup.lng, dropoff.lng]),
      lat: rescale(spot?.y, [a.y, b.y], [pickup.lat, dropoff.lat]),
    };
  }

  async function colourAt({ lat, lng }) {
    const { pickup: a, drop: b } = await spots();
    const x = Math.floor(rescale(lng, [pickup.lng, dropoff.lng], [a.x, b.x]));
    const y = Math.floor(rescale(lat, [pickup.lat, dropoff.lat], [a.y, b.y]));
    const picture = await phone.screenshot({ clip: { x, y, width: 1, height: 1 } });
    const pixel = await phone.evaluate(
      async (bytes) => {
        const canvas = new OffscreenCanvas(1, 1).getContext('2d');
        canvas.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
        return [...canvas.getImageData(0, 0, 1, 1).data];
      },
      [...picture],
    );
    return `#${Buffer.from(pixel.slice(0, 3)).toString('hex').toUpperCase()}`;
  }

  return {
    vehicle,
    pins,
    pinSpot: async () => (await spots()).drop,
    showsVehicleAt: (point) =>
      expect.poll(async () => metresBetween(await vehicleAt(), point)).toBeLessThan(10),
    showsColourAt: (point, colour) => expect.poll(() => colourAt(point)).toBe(colour),
    async drag(byX, byY) {
      await phone.mouse.move(200, 120);
      await phone.mouse.down();
      await phone.mouse.move(200 + byX, 120 + byY, { steps: 4 });
      // A finger that rests before it lifts leaves the map no momentum.
      await phone.waitForTimeout(300);
      await phone.mouse.up();
    },
  };
}
