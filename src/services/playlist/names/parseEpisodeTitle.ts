import {removeVideoExtension} from '../../urls/urlSyntax';
import {normalizeSpaces} from './normalizeSpaces';
import {isDottedName, removeReleaseTags, restoreSpaces} from './releaseTags';
import {trimSeparators} from './trimSeparators';

/** Returns the episode's own title from the text after its marker. */
export function parseEpisodeTitle(episodeText: string): string | null {
  const name = removeVideoExtension(normalizeSpaces(episodeText));
  const text = isDottedName(name) ? restoreSpaces(name) : name;
  // A tag needs a space before it, also when it is the first word.
  return trimSeparators(removeReleaseTags(` ${text}`)) || null;
}
