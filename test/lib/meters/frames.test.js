import { assert, integer, property, uniqueArray } from 'fast-check';
import range from 'lodash/range';
import { parseBoschFrame } from '../../../lib/meters/bosch';
import { parseDistoFrame } from '../../../lib/meters/disto';
import { findProfile } from '../../../lib/meters/profiles';
import { convertMetresToMm, createFrameAssembler } from '../../../lib/meters/protocol';
import {
  BOSCH_LENGTH_FRAMES,
  BOSCH_OTHER_FRAMES,
  CHARACTERISTICS,
  convertTextToHex,
  decodeHex,
  DISTO_LENGTH_FRAMES,
} from '../../support/meterFrames';

function readPackets(characteristic, hexPackets, { intervalMs = 30 } = {}) {
  const profile = findProfile([characteristic]);
  const appendPacket = createFrameAssembler(profile);
  return hexPackets
    .flatMap((hex, index) => appendPacket(decodeHex(hex), index * intervalMs))
    .map(profile.parseFrame)
    .filter((valueMm) => valueMm !== null);
}

describe('convertMetresToMm', () => {
  test('rounds every float32 step of 0.05 mm up to 10 m half-up', () => {
    const wrongSteps = range(200001).filter(
      (step) => convertMetresToMm(Math.fround(step / 20000)) !== Math.floor((step + 10) / 20),
    );

    expect(wrongSteps).toEqual([]);
  });

  test.each([NaN, Infinity])('returns null for %d', (metres) => {
    expect(convertMetresToMm(metres)).toBeNull();
  });
});

describe('Bosch', () => {
  const readBosch = (packets) => readPackets(CHARACTERISTICS.boschGlm50c, packets);

  test.each(Object.entries(BOSCH_LENGTH_FRAMES))('parses %s mm', (expectedMm, hex) => {
    expect(parseBoschFrame(decodeHex(hex))).toBe(Number(expectedMm));
  });

  test.each(Object.entries(BOSCH_OTHER_FRAMES))('finds no length in %s', (_name, hex) => {
    expect(parseBoschFrame(decodeHex(hex))).toBeNull();
  });

  test('rejects a frame with any one bit flipped', () => {
    const results = range(160).map((bitIndex) => {
      const frame = decodeHex(BOSCH_LENGTH_FRAMES[2271]);
      frame[bitIndex >> 3] ^= 1 << (bitIndex % 8);
      return parseBoschFrame(frame);
    });

    expect(new Set(results)).toEqual(new Set([null]));
  });

  test('reads the same lengths wherever the stream is split into packets', () => {
    const stream = Object.values(BOSCH_OTHER_FRAMES).join(BOSCH_LENGTH_FRAMES[951]);
    const offsetLists = uniqueArray(integer({ min: 1, max: stream.length / 2 - 1 }));

    assert(
      property(offsetLists, (byteOffsets) => {
        const starts = [0, ...byteOffsets.map((offset) => 2 * offset)].sort((a, b) => a - b);
        const packets = starts.map((start, index) => stream.slice(start, starts[index + 1]));
        expect(readBosch(packets)).toEqual(Array(6).fill(951));
      }),
    );
  });

  test.each(range(1, 20))('recovers after a frame truncated to %d bytes', (byteCount) => {
    const truncatedFrame = BOSCH_LENGTH_FRAMES[2271].slice(0, 2 * byteCount);

    expect(readBosch([truncatedFrame, BOSCH_LENGTH_FRAMES[951]])).toEqual([951]);
  });
});

describe('Leica DISTO', () => {
  test.each(Object.entries(DISTO_LENGTH_FRAMES))('parses %s mm', (expectedMm, hex) => {
    expect(parseDistoFrame(decodeHex(hex))).toBe(Number(expectedMm));
  });

  test.each([
    ['a short frame', '80484f'],
    ['NaN', '0000c07f'],
    ['Infinity', '0000807f'],
  ])('finds no length in %s', (_name, hex) => {
    expect(parseDistoFrame(decodeHex(hex))).toBeNull();
  });

  test('separates joined frames', () => {
    const packet = DISTO_LENGTH_FRAMES[810] + DISTO_LENGTH_FRAMES[861];

    expect(readPackets(CHARACTERISTICS.distoD, [packet])).toEqual([810, 861]);
  });

  test('does not read the angle of a split X series frame as a length', () => {
    const packets = DISTO_LENGTH_FRAMES[1617].match(/.{8}/g);

    expect(readPackets(CHARACTERISTICS.distoX, packets)).toEqual([1617]);
  });

  test('discards a stale fragment', () => {
    const packets = ['8048', DISTO_LENGTH_FRAMES[2776]];

    expect(readPackets(CHARACTERISTICS.distoD, packets, { intervalMs: 2000 })).toEqual([2776]);
  });
});

describe('Mileseey', () => {
  const readTexts = (texts) => readPackets(CHARACTERISTICS.mileseey, texts.map(convertTextToHex));

  test.each([
    [['0.123m'], [123]],
    [[' 2.450m\r\n\0\0'], [2450]],
    [['2.4', '50m'], [2450]],
    [['1.234m2.345m'], [1234, 2345]],
    [['4.05ft', '2.450m'], [2450]],
  ])('reads %j as %j', (texts, expectedLengthsMm) => {
    expect(readTexts(texts)).toEqual(expectedLengthsMm);
  });

  test.each(['1.429m2', '1.429m²', '2.100m3\n', '4.05ft', '12.5mm', '-1.200m', '50m', 'Error 204'])(
    'finds no length in %j',
    (text) => {
      expect(readTexts([text])).toEqual([]);
    },
  );
});

test('buffers at most 64 bytes of a stream that ends no frame', () => {
  const splitFrames = jest.fn((bytes) => ({ frames: [], remainder: bytes }));
  const appendPacket = createFrameAssembler({ splitFrames });

  for (const index of range(100)) appendPacket(new Uint8Array(20), index);

  expect(splitFrames.mock.lastCall[0]).toHaveLength(64 + 20);
});
