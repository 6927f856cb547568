import {Readable} from 'node:stream';
import {setTimeout} from 'node:timers/promises';

const SLICES_PER_SECOND = 10;

/** Returns a stream of the same bytes that does not exceed `bytesPerSecond`. */
export function throttleStream(
  source: Readable,
  bytesPerSecond: number,
): Readable {
  return Readable.from(generateDelayedSlices(source, bytesPerSecond));
}

async function* generateDelayedSlices(
  source: AsyncIterable<Buffer>,
  bytesPerSecond: number,
): AsyncGenerator<Buffer> {
  const sliceByteCount = Math.ceil(bytesPerSecond / SLICES_PER_SECOND);
  for await (const chunk of source) {
    for (let offset = 0; offset < chunk.length; offset += sliceByteCount) {
      const slice = chunk.subarray(offset, offset + sliceByteCount);
      await setTimeout((slice.length / bytesPerSecond) * 1000);
      yield slice;
    }
  }
}
