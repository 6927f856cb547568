import {Readable} from 'node:stream';
import {throttleStream} from './throttleStream';

test('emits the source bytes in slices of a tenth of bytesPerSecond', async () => {
  const source = Readable.from([Buffer.from('abcdefghij')]);

  const slices = await throttleStream(source, 40).toArray();

  expect(slices.map(String)).toEqual(['abcd', 'efgh', 'ij']);
});
