import type { Position } from '@frostlane/core';
import { Decoder, Encoder, type Packet, PacketType } from 'socket.io-parser';

/** Nearly every message is a position, which holds no binary part to look for and nothing to escape. */
class PositionEncoder extends Encoder {
  override encode(packet: Packet): unknown[] {
    if (packet.type !== PacketType.EVENT || packet.data[0] !== 'ping') return super.encode(packet);
    const { orderId, lat, lng, heading, at, arrivesAt }: Position = packet.data[1];
    const place = `"lat":${lat},"lng":${lng},"heading":${heading}`;
    return [
      `2["ping",{"orderId":"${orderId}",${place},"at":"${at}","arrivesAt":${arrivesAt && `"${arrivesAt}"`}}]`,
    ];
  }
}

/** Writes the same text as Socket.IO's own parser, so clients need no setting. */
export const parser = { Encoder: PositionEncoder, Decoder };
