import type {Quality} from '../../../types/playlist';

/** Best first. `minHeight` is in pixels; `labels` are lowercase. */
const QUALITY_LEVELS: {
  quality: Quality;
  minHeight: number;
  labels: string[];
}[] = [
  {
    quality: 'UHD',
    minHeight: 2160,
    labels: ['uhd', '4k', '8k', 'ultra hd', 'ultra-hd', 'ultrahd', 'ᵁᴴᴰ', '⁴ᴷ'],
  },
  {
    quality: 'FHD',
    minHeight: 1080,
    labels: ['fhd', 'full hd', 'full-hd', 'fullhd', 'ᶠᴴᴰ'],
  },
  {quality: 'HD', minHeight: 720, labels: ['hd', 'ᴴᴰ']},
  {quality: 'SD', minHeight: 0, labels: ['sd', 'ˢᴰ']},
];

/**
 * Regular expression source for "HD", "1080p", "720p60" or "1920x1080". It never
 * matches only the last word of "Ultra HD", even when matched backward.
 */
export const QUALITY_PATTERN = [
  ...QUALITY_LEVELS.flatMap(level => level.labels).map(label =>
    label === 'hd' ? '(?<!(?:ultra|full)[ -])hd' : label,
  ),
  '\\d{3,4}(?:[pi](?:\\d\\d)?|x\\d{3,4})',
].join('|');

// DTS-HD is an audio codec.
const QUALITY_LABEL = new RegExp(
  `(?:^|[^a-z\\d])(${QUALITY_PATTERN})(?![a-z\\d])(?<!dts.hd)`,
  'i',
);
/** Captures 1080 in "1080p" and in "1920x1080". */
const HEIGHT = /(\d{3,4})[pi](?![a-z])|\d{3}x(\d{3,4})/i;

/**
 * Returns the quality in the tags that were removed from a name. A resolution
 * takes precedence, because "HD" is often part of a brand: "News HD (1080p)".
 */
export function findQuality(tags: string): Quality | null {
  const label = QUALITY_LABEL.exec(tags)?.[1]?.toLowerCase();
  if (label === undefined) {
    return null;
  }
  const height = HEIGHT.exec(tags);
  const level = QUALITY_LEVELS.find(({minHeight, labels}) =>
    height
      ? Number(height[1] ?? height[2]) >= minHeight
      : labels.includes(label),
  );
  return level?.quality ?? null;
}
