import type { Position } from '@frostlane/core';
import { STAFF } from '../realtime/announce';
import type { Sockets } from '../realtime/sockets';

/** What `emit('ping', position)` would send. An id, a number or a time has nothing to escape. */
function toPacket({ orderId, lat, lng, heading, at, arrivesAt }: Position): string {
  const place = `"lat":${lat},"lng":${lng},"heading":${heading}`;
  return `2["ping",{"orderId":"${orderId}",${place},"at":"${at}","arrivesAt":${arrivesAt && `"${arrivesAt}"`}}]`;
}

/**
 * Sends positions to their customers and the staff on this process, encoding each once. A broadcast costs
 * more to set up than it saves in a room of one socket or none, and `emit` encodes for each socket.
 */
export function relayTo(sockets: Sockets): (sighting: { customerId: string; position: Position }) => void {
  const here = sockets.of('/');

  return ({ customerId, position }) => {
    let packet: string | undefined;
    const send = (id: string): unknown => here.sockets.get(id)?.conn.send((packet ??= toPacket(position)));
    here.adapter.rooms.get(customerId)?.forEach(send);
    here.adapter.rooms.get(STAFF)?.forEach(send);
  };
}
