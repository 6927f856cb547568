import type {Entry} from '../../types/library';
import type {VariantChoice} from '../../types/records';

/** An entry with the fields that distinguish it; the others are null. */
export interface VariantOption {
  entry: Entry;
  language: string | null;
  playlistName: string | null;
  /** One-based, among entries of equal quality, language and playlist name. */
  streamNumber: number | null;
}

export function createVariantChoice(entry: Entry): VariantChoice {
  const {id, playlistId, quality, language} = entry;
  return {entryId: id, playlistId, quality, language};
}

/**
 * Selects the entry closest to `choice`, which can come from another episode or
 * from before a URL change. Without a choice, selects the first entry.
 */
export function selectVariant(
  entries: readonly Entry[],
  choice?: VariantChoice,
): Entry | undefined {
  const criteriaByPriority: ((entry: Entry) => boolean)[] = [
    entry => entry.id === choice?.entryId,
    entry => entry.language === choice?.language,
    entry => entry.quality === choice?.quality,
    entry => entry.playlistId === choice?.playlistId,
  ];
  let candidates = entries;
  for (const isMatch of criteriaByPriority) {
    if (candidates.some(isMatch)) {
      candidates = candidates.filter(isMatch);
    }
  }
  return candidates[0];
}

export function listVariantOptions(entries: readonly Entry[]): VariantOption[] {
  const languageCount = new Set(entries.map(entry => entry.language)).size;
  const playlistCount = new Set(entries.map(entry => entry.playlistName)).size;
  return entries.map(entry => {
    const identicalEntries = entries.filter(
      other =>
        other.quality === entry.quality &&
        other.language === entry.language &&
        other.playlistName === entry.playlistName,
    );
    return {
      entry,
      language: languageCount > 1 ? entry.language : null,
      playlistName: playlistCount > 1 ? entry.playlistName : null,
      streamNumber:
        identicalEntries.length > 1
          ? identicalEntries.indexOf(entry) + 1
          : null,
    };
  });
}
