import {removeVideoExtension} from '../urlSyntax';
import {isDottedName, removeReleaseTags, restoreSpaces} from './releaseTags';
import {trimSeparators} from './trimSeparators';

/** Returns the episode's own title from the text after its marker. */
export function parseEpisodeTitle(episodeText: string): string | null {
  const name = removeVideoExtension(episodeText);
  const text = isDottedName(name) ? restoreSpaces(name) : name;
  return trimSeparators(removeReleaseTags(text)) || null;
}
