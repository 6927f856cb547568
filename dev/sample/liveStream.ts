const SEGMENT_DURATION_SEC = 2;
/** The number of files in media/live/. */
const LOOP_SEGMENT_COUNT = 8;
const WINDOW_SEGMENT_COUNT = 6;

/**
 * Returns the sliding window of an endless HLS stream. Sequence numbers derive
 * from `nowMs` (Unix time), so they keep increasing across server restarts.
 */
export function createLiveManifest(nowMs: number): string {
  const firstSequence = Math.floor(nowMs / 1000 / SEGMENT_DURATION_SEC);
  const loopIndex = Math.floor(firstSequence / LOOP_SEGMENT_COUNT);
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${loopIndex}`,
  ];
  for (let index = 0; index < WINDOW_SEGMENT_COUNT; index++) {
    const sequence = firstSequence + index;
    // Timestamps restart with each loop. loopIndex already counts a restart at index 0.
    if (index > 0 && sequence % LOOP_SEGMENT_COUNT === 0) {
      lines.push('#EXT-X-DISCONTINUITY');
    }
    lines.push(`#EXTINF:${SEGMENT_DURATION_SEC},`, `${sequence}.ts`);
  }
  return `${lines.join('\n')}\n`;
}

/** The files end in .mpegts because tools read a .ts file as TypeScript. */
export function getSegmentPath(sequence: number): string {
  return `live/${sequence % LOOP_SEGMENT_COUNT}.mpegts`;
}
