import type { Device } from '../../services/device';

/** For what belongs to the phone, and so outlives every session. It is made on first use. */
export function onePerDevice<Part>(create: (device: Device) => Part): (device: Device) => Part {
  const parts = new WeakMap<Device, Part>();
  return (device) => {
    const part = parts.get(device) ?? create(device);
    parts.set(device, part);
    return part;
  };
}
