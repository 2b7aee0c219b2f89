import { decodePacket } from '@/lib/mat/packet';

it.each([
  [[1, 0, 0, 0, 0], { type: 'takeoff', tick: 0 }],
  [[2, 0xa0, 0x0f, 0, 0], { type: 'landing', tick: 4000 }],
  [[1, 0xff, 0xff, 0xff, 0xff], { type: 'takeoff', tick: 4_294_967_295 }],
])('reads the type and the unsigned little-endian tick of %j', (bytes, expected) => {
  expect(decodePacket(Uint8Array.from(bytes))).toEqual(expected);
});

it.each([[[]], [[1, 0, 0, 0]], [[1, 0, 0, 0, 0, 0]], [[3, 0, 0, 0, 0]]])('ignores %j', (bytes) => {
  expect(decodePacket(Uint8Array.from(bytes))).toBeNull();
});

it('reads a packet that is a view into a larger buffer', () => {
  const packet = Uint8Array.from([9, 9, 2, 1, 0, 0, 0]).subarray(2);

  expect(decodePacket(packet)).toEqual({ type: 'landing', tick: 1 });
});
