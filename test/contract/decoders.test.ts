import fc from 'fast-check';
import {expandUuid} from '../../src/devices/gatt';
import {PROTOCOLS} from '../../src/devices/protocols';
import {parseHex} from '../support/hex';
import {createRunningFixture, PROTOCOL_PAD_IDS} from './createFixture';

const OPTIONS = {seed: 20270617, numRuns: 300};

/** A running link, its latest status frame and a factory for its decoder. */
async function createDecoderRig(id) {
  const fixture = await createRunningFixture(id, {splitsFrames: false});
  const protocol = PROTOCOLS.find(
    ({name}) => name === fixture.device.model.protocol,
  );
  const {hex} = JSON.parse(fixture.connector.exportFrameLog(id)).findLast(
    ({characteristic}) => expandUuid(characteristic) === protocol.statusUuid,
  );
  const decodeChunks = chunks => {
    const decode = protocol.createStatusDecoder();
    return chunks.flatMap(chunk => decode(Uint8Array.from(chunk), 'kmh'));
  };
  return {...fixture, protocol, frame: parseHex(hex), decodeChunks};
}

const noise = fc.uint8Array({minLength: 2, maxLength: 600, size: 'max'});

describe.each(PROTOCOL_PAD_IDS)('the decoder of %s', id => {
  test('drops random bytes, and the link goes on reporting', async () => {
    const {clock, device, protocol, statuses} = await createDecoderRig(id);
    statuses.length = 0;
    fc.assert(
      fc.property(noise, bytes => {
        device.injectNotification(protocol.statusUuid, bytes);
        expect(statuses).toEqual([]);
      }),
      OPTIONS,
    );
    await clock.advance(1000);
    expect(statuses.at(-1).state).toBe('running');
  });

  test('reads no changed value from a truncated frame', async () => {
    const {frame, decodeChunks} = await createDecoderRig(id);
    const [expected] = decodeChunks([frame]);
    expect(expected.state).toBe('running');
    for (let size = 0; size < frame.length; size++) {
      const actual = decodeChunks([frame.slice(0, size), frame]);
      expect(actual).toEqual(actual.map(() => expected));
      expect(actual).not.toEqual([]);
    }
  });

  test('reads no changed value from an oversized frame', async () => {
    const {frame, decodeChunks} = await createDecoderRig(id);
    const [expected] = decodeChunks([frame]);
    fc.assert(
      fc.property(noise, suffix => {
        const actual = decodeChunks([[...frame, ...suffix]]);
        expect(actual).toEqual(actual.map(() => expected));
      }),
      OPTIONS,
    );
  });

  test('reads no changed value from split or concatenated frames', async () => {
    const {frame, decodeChunks} = await createDecoderRig(id);
    const [expected] = decodeChunks([frame]);
    const stream = [...frame, ...frame, ...frame];
    for (let index = 0; index <= stream.length; index++) {
      const actual = decodeChunks([
        stream.slice(0, index),
        stream.slice(index),
      ]);
      expect(actual).toEqual(actual.map(() => expected));
    }
  });
});

describe.each(['speraxRm01', 'walkingPadA1'])('the stream of %s', id => {
  test('yields every frame, whatever the noise and the chunk size', async () => {
    const {frame, decodeChunks} = await createDecoderRig(id);
    const [expected] = decodeChunks([frame]);
    fc.assert(
      fc.property(noise, fc.integer({min: 1, max: 60}), (bytes, chunkSize) => {
        const stream = [...frame, ...bytes, ...frame, ...frame];
        const chunks = [];
        while (stream.length > 0) {
          chunks.push(stream.splice(0, chunkSize));
        }
        expect(decodeChunks(chunks)).toEqual([expected, expected, expected]);
      }),
      OPTIONS,
    );
  });
});

test.each(['speraxRm01', 'walkingPadA1', 'fitshowPad'])(
  'the checksum of %s rejects every single-bit error',
  async id => {
    const {frame, decodeChunks} = await createDecoderRig(id);
    const corruptFrames = [...frame].flatMap((byte, index) =>
      [1, 2, 4, 8, 16, 32, 64, 128].map(bit =>
        frame.with(index, Math.floor(byte / bit) % 2 ? byte - bit : byte + bit),
      ),
    );
    expect(corruptFrames.flatMap(each => decodeChunks([each]))).toEqual([]);
  },
);
