import {isLanguageCode, LANGUAGE_NAME_PATTERN} from './languages';
import {BRACKETED_TAG_PATTERN, TAG_PATTERN} from './releaseTags';

/** Words that are tags only in a field that has no other word. */
const TAG_WORDS = [
  // Source and container
  'web|dl|bd|blu ray|br-disk|dvd[59r]|sdtv|vhs|cam|camrip|ts|tc|hdtc|telesync|screener|r5|line|pal|ntsc|rip',
  'm2ts|mpe?g[24]?|wmv|flv|iso|vob|mkv|mp4|avi',
  // Picture
  'm?(?:480|720|1080|2160)p?|(?:8|10) ?bit',
  '[23]d|h?sbs|h?ou|half-(?:sbs|ou)|dv|dovi|sdr|[hl]q|hdlight|av1|avc|vp9|ws|open matte|hybrid|\\d\\d ?fps',
  // Audio
  '(?:aac|e?ac3d?|ddp?|dts(?:d|-x)?|truehd|flac|mp3|opus|ma)\\+?(?: ?[257][. ][01])?',
  '(?<=[a-z] )[257][. ][01]|[257][. ][01]ch|dolby|atmos|dual|[aá]udio|[lm]d',
  // Translation
  '(?:[a-z]{1,3}|hard|viet)?(?:sub|dub)s?|subtitle[ds]|with|original|org|ov|omu|hc|nordic|vf[iq2]|subfrench',
  'leg|indo|subtitrat|dabing|subtitulad[oa]|dublaj|altyaz[ıi]l[ıi]|lektor|napisy|dubbing|gesproken',
  'дубляж|субтитры|مترجم|مدبلج|[国粤英中双][语英字]|字幕版?|吹替版?|자막|더빙',
  // Release
  'proper|real|repack[23]|custom|docu|rerip|internal|limited|complete|retail|readnfo|restored|criterion',
  'theatrical|(?:\\d+th )?anniversary|the|cut|edition|version',
  // Provider
  'amzn|nf|netflix|disney|hbo(?: max)?|dsnp|hmax|atvp|hulu|pcok|vod|vip|new|backup|full movie',
  '(?:imdb|tmdb|tvdb)(?:id)?[-: t\\d.]{0,14}|[\\d.]{1,5} ?[gm]b',
].join('|');

const GENRES =
  'action|adventure|animation|comedy|crime|documentary|drama|family|fantasy|horror|mystery|romance|sci-?fi|science fiction|thriller|war|western';

const TAG = new RegExp(
  `${BRACKETED_TAG_PATTERN}|(?<![a-z\\d])(?:${TAG_PATTERN}|${LANGUAGE_NAME_PATTERN}|${TAG_WORDS})(?![a-z\\d])`,
  'gi',
);
const GENRE_LIST = new RegExp(`^(?:\\W{1,4}(?:${GENRES})){1,5}\\W*$`, 'i');
/** "-GRP" or "-ViSiON", but not "-Rome". */
const RELEASE_GROUP = /-\w{1,20}[A-Z]\w{0,20}$/;
/** Letters of any script and digits, without symbols and emoji. */
const WORD = /[A-Za-z\d\u00c0-\u1fff\u3040-\ud7ff\uff10-\uff5a]+/g;

/** True for "German DL" or "(SUB ITA)", but not for "German GP". */
export function isTagField(field: string): boolean {
  const words = field.replace(TAG, ' ').replace(RELEASE_GROUP, '').match(WORD);
  return (words ?? []).every(word => isLanguageCode(word.toUpperCase()));
}

/** True for " | Action, Crime". */
export function isGenreField(field: string): boolean {
  return GENRE_LIST.test(field);
}
