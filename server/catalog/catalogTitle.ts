import type {MetadataRecord} from '../../src/types/metadata';
import type {TitleKind} from '../../src/types/library';

export interface CatalogTitle {
  /**
   * One id per merged source. All of them resolve, so a URL that a phone cached
   * stays valid when a later build merges the title with another source.
   */
  publicIds: string[];
  kind: TitleKind;
  /** The title according to each source. */
  names: string[];
  aliases: string[];
  /** Distinguishes a show from its foreign remakes. */
  countryCode: string | null;
  /** Positive, on the scale of an omdb.org vote count (up to about 100). */
  popularity: number;
  /** posterUrl and trailerUrl are the upstream addresses. */
  record: MetadataRecord;
}
