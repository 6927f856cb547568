import type {CuratedRecord} from '../../server/catalog/curatedRecord';
import {type ServerOptions, startServer} from '../../server/startServer';
import {metadataRecordSchema} from '../../src/services/metadata/metadataRecord';
import {registerCleanup} from './registerCleanup';

export const EXAMPLE_META_PATH =
  '/meta?title=Example+Film&year=2019&kind=movie';

/** The real backend with the curated catalog and "Example Film" (2019). */
export async function startTestBackend(
  options: Partial<ServerOptions> = {},
  exampleFields: Partial<CuratedRecord> = {},
) {
  const logLines: string[] = [];
  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    catalogPath: null,
    imageHosts: [],
    extraRecords: [
      {kind: 'movie', title: 'Example Film', year: 2019, ...exampleFields},
    ],
    logError: line => logLines.push(line),
    ...options,
  });
  registerCleanup(server.close);

  function fetchPath(urlPath: string, headers: Record<string, string> = {}) {
    return fetch(server.url + urlPath, {headers, redirect: 'manual'});
  }

  async function fetchRecord(urlPath = EXAMPLE_META_PATH, headers = {}) {
    const response = await fetchPath(urlPath, headers);
    return metadataRecordSchema.parse(await response.json());
  }

  return {...server, logLines, fetchPath, fetchRecord};
}
