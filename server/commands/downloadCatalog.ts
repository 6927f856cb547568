import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {httpUrlSchema} from '../../src/services/metadata/metadataRecord';
import {downloadSources} from '../download/downloadSources';
import {DEFAULT_SOURCE_DIRECTORY} from '../paths';
import {runCommand} from '../runCommand';

/** A fork of prust/wikipedia-movie-data that continues it through 2025. */
const WIKIPEDIA_DATA_URL =
  'https://raw.githubusercontent.com/Johngash/wikipedia-movie-data/d786e5e5baa024a3ff48afe055ec4ffdfd2ca720';

const argumentsSchema = z.object({
  'output-directory': z.string(),
  'cast-show-count': z.coerce.number().int().nonnegative(),
  'omdb-url': httpUrlSchema,
  'wikipedia-url': httpUrlSchema,
  'tvmaze-url': httpUrlSchema,
});

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      'output-directory': {type: 'string', default: DEFAULT_SOURCE_DIRECTORY},
      'cast-show-count': {type: 'string', default: '2000'},
      'omdb-url': {type: 'string', default: 'https://www.omdb.org/data'},
      'wikipedia-url': {type: 'string', default: WIKIPEDIA_DATA_URL},
      'tvmaze-url': {type: 'string', default: 'https://api.tvmaze.com'},
    },
  });
  const options = argumentsSchema.parse(values);
  await downloadSources({
    outputDirectory: options['output-directory'],
    castShowCount: options['cast-show-count'],
    baseUrls: {
      omdb: options['omdb-url'],
      wikipedia: options['wikipedia-url'],
      tvmaze: options['tvmaze-url'],
    },
    sleep,
    log: console.log,
  });
  console.log(`Saved the source files in ${options['output-directory']}`);
});
