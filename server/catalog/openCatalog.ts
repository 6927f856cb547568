import Database from 'better-sqlite3';
import type {CatalogTitle} from './catalogTitle';
import {type Catalog, createCatalog} from './createCatalog';
import {readCatalogIndex} from './readCatalogIndex';
import {CATALOG_VERSION, writeCatalog} from './writeCatalog';

export function openCatalogFile(catalogPath: string): Catalog {
  let database: Database.Database | undefined;
  try {
    database = new Database(catalogPath, {readonly: true});
    const version = Number(database.pragma('user_version', {simple: true}));
    if (version !== CATALOG_VERSION) {
      throw new Error(
        `user_version is ${version}, expected ${CATALOG_VERSION}`,
      );
    }
    return createCatalog(readCatalogIndex(database));
  } catch (cause) {
    throw new Error(
      `Cannot open the catalog ${catalogPath} (run "npm run catalog:build")`,
      {cause},
    );
  } finally {
    database?.close();
  }
}

export function openMemoryCatalog(titles: CatalogTitle[]): Catalog {
  const database = new Database(':memory:');
  try {
    writeCatalog(database, titles);
    return createCatalog(readCatalogIndex(database));
  } finally {
    database.close();
  }
}
