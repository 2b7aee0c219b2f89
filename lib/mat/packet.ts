export type MatEvent = {
  type: 'takeoff' | 'landing';
  /** Unsigned 32-bit counter of the mat's clock. */
  tick: number;
};

export const PACKET_BYTE_COUNT = 5;
export const EVENT_TYPE_CODES = { takeoff: 0x01, landing: 0x02 } as const;

/** Returns null for a packet of the wrong length or an unknown type. */
export function decodePacket(packet: Uint8Array): MatEvent | null {
  if (packet.length !== PACKET_BYTE_COUNT) return null;

  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  const typeCode = view.getUint8(0);
  const tick = view.getUint32(1, true);

  if (typeCode === EVENT_TYPE_CODES.takeoff) return { type: 'takeoff', tick };
  if (typeCode === EVENT_TYPE_CODES.landing) return { type: 'landing', tick };
  return null;
}
