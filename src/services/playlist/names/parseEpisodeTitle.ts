import {VIDEO_EXTENSION} from '../streamUrl';
import {findTagIndex, isDottedName, restoreSpaces} from './releaseTags';
import {trimSeparators} from './trimSeparators';

/** Returns the episode's own title from the text after its marker. */
export function parseEpisodeTitle(episodeText: string): string | null {
  const name = episodeText.replace(VIDEO_EXTENSION, '');
  const text = isDottedName(name) ? restoreSpaces(name) : name;
  return trimSeparators(text.slice(0, findTagIndex(text))) || null;
}
