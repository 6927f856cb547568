import type {MetadataRecord} from '../../types/metadata';

const SEARCH_URL = 'https://www.youtube.com/results?search_query=';

/** The app never requests this URL; it opens outside the app. */
export function createTrailerSearchUrl({title, year}: MetadataRecord): string {
  const searchText = [title, year, 'trailer'].filter(Boolean).join(' ');
  return SEARCH_URL + encodeURIComponent(searchText);
}
