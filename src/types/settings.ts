import type {TitleSort} from './library';

/** The settings that a backup file carries to another device. */
export interface Preferences {
  enrichEnabled: boolean;
  movieSort: TitleSort;
  showSort: TitleSort;
  /** Zero until the user changes a preference. */
  updatedAt: number;
}
