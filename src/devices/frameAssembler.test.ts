import fc from 'fast-check';
import {createFrameAssembler} from './frameAssembler';

const MAX_FRAME_SIZE = 4;
const measureFrame = bytes =>
  bytes[0] === 1 && bytes[3] === 2 ? 4 : undefined;

test('a frame is returned once, when its last byte arrives', () => {
  const assemble = createFrameAssembler(MAX_FRAME_SIZE, measureFrame);
  const actual = [[9, 1], [7, 7], [2], [9]].map(chunk =>
    assemble(Uint8Array.from(chunk)),
  );
  expect(actual).toEqual([[], [], [Uint8Array.of(1, 7, 7, 2)], []]);
});

test('fewer bytes than one frame are retained, whatever arrives', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({maxLength: 600})), chunks => {
      let examinedCount = 0;
      const assemble = createFrameAssembler(MAX_FRAME_SIZE, bytes => {
        examinedCount++;
        return measureFrame(bytes);
      });
      chunks.forEach(assemble);
      examinedCount = 0;
      assemble(new Uint8Array());
      expect(examinedCount).toBeLessThan(MAX_FRAME_SIZE);
    }),
    {seed: 1},
  );
});
