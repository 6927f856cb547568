import {z} from 'zod';
import {
  type CuratedRecord,
  curatedRecordSchema,
} from '../catalog/curatedRecord';
import {createStrictKey} from '../catalog/titleKeys';
import {readJsonFiles} from '../jsonFiles';
import {createHashedId, type SourceTitle} from './sourceTitle';

/** Curated titles are well known, but recent ones have few omdb.org votes. */
const CURATED_POPULARITY = 25;

export async function readCuratedRecords(
  directory: string,
): Promise<CuratedRecord[]> {
  const schema = z.array(curatedRecordSchema);
  const files = await readJsonFiles(directory, /^[^.].*\.json$/i, schema);
  if (files.length === 0) {
    throw new Error(`No .json file in the curated directory ${directory}`);
  }
  return files.flat();
}

export function convertCuratedRecord(record: CuratedRecord): SourceTitle {
  const {kind, title, year, aliases = []} = record;
  return {
    ...record,
    sourceName: 'curated',
    attribution: {name: 'Cueshelf', url: null, license: null},
    publicId: createHashedId(
      'curated',
      `${kind} ${createStrictKey(title)} ${year}`,
    ),
    externalId: null,
    aliases,
    popularity: CURATED_POPULARITY,
    adultContent: 'refuted',
  };
}
