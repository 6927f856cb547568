import path from 'node:path';

const DATA_DIRECTORY = path.join(__dirname, '..', 'data');

export const DEFAULT_SOURCE_DIRECTORY = path.join(DATA_DIRECTORY, 'sources');
export const DEFAULT_CATALOG_PATH = path.join(DATA_DIRECTORY, 'catalog.sqlite');
export const CURATED_DIRECTORY = path.join(__dirname, 'catalog', 'curated');
