import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {writeJsonFile} from '../../test/support/catalogSources';
import {createTemporaryDirectory} from '../../test/support/createTemporaryDirectory';
import {mergeSources} from '../builder/mergeSources';
import {describeError} from '../describeError';
import {CURATED_DIRECTORY} from '../paths';
import {readCuratedRecords} from './curated';

const RECORD = {kind: 'movie', title: 'Café Tapes', year: 2020};

function readEncodedFile(text: string, encoding: BufferEncoding) {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'own.json'), text, encoding);
  return readCuratedRecords(directory);
}

test.each([
  ['movie', 200],
  ['show', 50],
])(
  'the committed records of kind %s are at least %i distinct titles',
  async (kind, minCount) => {
    const titles = mergeSources(await readCuratedRecords(CURATED_DIRECTORY));
    expect(
      titles.filter(title => title.kind === kind).length,
    ).toBeGreaterThanOrEqual(minCount);
  },
);

test('committed records have genres, cast and plot, and no rating or media', async () => {
  for (const record of await readCuratedRecords(CURATED_DIRECTORY)) {
    const fields = Object.keys(record).filter(field => field !== 'aliases');
    expect(fields).toEqual(['kind', 'title', 'year', 'genres', 'cast', 'plot']);
  }
});

test('a file with a byte order mark is read', async () => {
  const text = `\ufeff${JSON.stringify([RECORD])}\r\n`;
  expect(await readEncodedFile(text, 'utf8')).toEqual([RECORD]);
});

test('a file in another encoding is refused with the cause', async () => {
  const message = await readEncodedFile(
    JSON.stringify([RECORD]),
    'latin1',
  ).catch(describeError);
  expect(message).toMatch(/own\.json.*utf-8/);
});

test('an invalid record names its file, index and field', async () => {
  const directory = writeJsonFile('own.json', [
    RECORD,
    {...RECORD, trailerUrl: 'file:///trailer.mp4'},
  ]);
  const message = await readCuratedRecords(directory).catch(describeError);
  expect(message).toMatch(/own\.json.*\[1\]\.trailerUrl/s);
});

test('a directory without a .json file is refused', async () => {
  const directory = writeJsonFile('own.json.txt', [RECORD]);
  await expect(readCuratedRecords(directory)).rejects.toThrow('No .json file');
});
