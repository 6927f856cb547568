import {createLiveManifest} from './liveStream';

/** Numbers the discontinuities as RFC 8216 section 6.2.1 defines. */
function parseSegments(manifest: string) {
  let discontinuitySequence = Number(
    /DISCONTINUITY-SEQUENCE:(\d+)/.exec(manifest)?.[1],
  );
  return manifest.split('\n').flatMap(line => {
    if (line === '#EXT-X-DISCONTINUITY') {
      discontinuitySequence++;
    }
    return line.endsWith('.ts')
      ? {sequence: parseInt(line, 10), discontinuitySequence}
      : [];
  });
}

test('the window advances by one segment every two seconds', () => {
  const manifest = createLiveManifest(6000);

  expect(manifest).toContain('#EXT-X-MEDIA-SEQUENCE:3\n');
  expect(parseSegments(manifest).map(({sequence}) => sequence)).toEqual([
    3, 4, 5, 6, 7, 8,
  ]);
});

test('a segment has the discontinuity number of its loop in every window', () => {
  const segments = Array.from({length: 20}, (_, index) =>
    parseSegments(createLiveManifest(index * 2000)),
  ).flat();

  expect(segments.map(segment => segment.discontinuitySequence)).toEqual(
    segments.map(segment => Math.floor(segment.sequence / 8)),
  );
});
