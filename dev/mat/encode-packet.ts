import { EVENT_TYPE_CODES, PACKET_BYTE_COUNT, type MatEvent } from '@/lib/mat/packet';

/** Builds the notification that the firmware sends for `event`. */
export function encodePacket({ type, tick }: MatEvent): Uint8Array {
  const packet = new Uint8Array(PACKET_BYTE_COUNT);
  const view = new DataView(packet.buffer);
  view.setUint8(0, EVENT_TYPE_CODES[type]);
  view.setUint32(1, tick, true);
  return packet;
}
