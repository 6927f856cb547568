import {mergeSources} from './builder/mergeSources';
import {combineCatalogs} from './catalog/combineCatalogs';
import type {Catalog} from './catalog/createCatalog';
import {type CuratedRecord, curatedRecordSchema} from './catalog/curatedRecord';
import {openCatalogFile, openMemoryCatalog} from './catalog/openCatalog';
import {createApp} from './http/createApp';
import {DEFAULT_HTTP_SETTINGS, type HttpSettings} from './http/httpSettings';
import {prepareGracefulClose} from './http/prepareGracefulClose';
import {CURATED_DIRECTORY} from './paths';
import {readCuratedRecords} from './sources/curated';

export interface ServerOptions extends Partial<HttpSettings> {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Null builds the small catalog of curated records in memory. */
  catalogPath: string | null;
  /** Searched before the catalog. */
  extraRecords?: readonly CuratedRecord[];
  /** Added to imageHosts. */
  extraImageHosts?: readonly string[];
}

export interface RunningServer {
  url: string;
  titleCount: number;
  /** Stops accepting connections and waits for the requests in flight. */
  close: () => Promise<void>;
}

async function loadCatalog({
  catalogPath,
  extraRecords = [],
}: ServerOptions): Promise<Catalog> {
  const extraTitles = mergeSources(
    curatedRecordSchema.array().parse(extraRecords),
  );
  const catalog =
    catalogPath === null
      ? openMemoryCatalog(
          mergeSources(await readCuratedRecords(CURATED_DIRECTORY)),
        )
      : openCatalogFile(catalogPath);
  return extraTitles.length > 0
    ? combineCatalogs(openMemoryCatalog(extraTitles), catalog)
    : catalog;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {host, port, extraImageHosts = []} = options;
  const settings = {...DEFAULT_HTTP_SETTINGS, ...options};
  const catalog = await loadCatalog(options);
  const app = await createApp(catalog, {
    ...settings,
    imageHosts: [...settings.imageHosts, ...extraImageHosts],
  });
  const close = prepareGracefulClose(app);
  const url = await app.listen({host, port});
  return {url, titleCount: catalog.titleCount, close};
}
