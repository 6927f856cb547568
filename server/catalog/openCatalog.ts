import Database from 'better-sqlite3';
import type {CatalogTitle} from './catalogTitle';
import {type Catalog, createCatalog} from './createCatalog';
import {CATALOG_VERSION, writeCatalog} from './writeCatalog';

const MAX_MAPPED_BYTES = 1024 ** 3;

export function openCatalogFile(catalogPath: string): Catalog {
  let database: Database.Database | undefined;
  try {
    database = new Database(catalogPath, {readonly: true});
    // A build replaces the file and never modifies it, so the read lock can be
    // held permanently. With mmap, a lookup then makes no system call.
    database.pragma('locking_mode = EXCLUSIVE');
    database.pragma(`mmap_size = ${MAX_MAPPED_BYTES}`);
    const version = Number(database.pragma('user_version', {simple: true}));
    if (version !== CATALOG_VERSION) {
      throw new Error(
        `user_version is ${version}, expected ${CATALOG_VERSION}`,
      );
    }
    return createCatalog(database);
  } catch (cause) {
    database?.close();
    throw new Error(
      `Cannot open the catalog ${catalogPath} (run "npm run catalog:build")`,
      {cause},
    );
  }
}

export function openMemoryCatalog(titles: CatalogTitle[]): Catalog {
  const database = new Database(':memory:');
  writeCatalog(database, titles);
  return createCatalog(database);
}
