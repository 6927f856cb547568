import {parseChannelName} from './parseChannelName';

describe('parseChannelName', () => {
  test.each([
    ['Arena UHD', 'UHD'],
    ['Arena 4k', 'UHD'],
    ['Arena Ultra HD', 'UHD'],
    ['Arena 4K UHD', 'UHD'],
    ['Arena (2160p)', 'UHD'],
    ['Arena ᵁᴴᴰ', 'UHD'],
    ['Arena FHD', 'FHD'],
    ['Arena Full HD', 'FHD'],
    ['Arena | FHD', 'FHD'],
    ['Arena |FHD|', 'FHD'],
    ['Arena 1080p50', 'FHD'],
    ['Arena (1080i)', 'FHD'],
    ['Arena (1440p)', 'FHD'],
    ['Arena [FHD HEVC]', 'FHD'],
    ['Arena HD (1080p)', 'FHD'],
    ['Arena - HD', 'HD'],
    ['Arena_HD', 'HD'],
    ['Arena(HD)', 'HD'],
    ['Arena - [HD]', 'HD'],
    ['Arena [ HD ]', 'HD'],
    ['Arena\u00a0HD', 'HD'],
    ['Arena       HD', 'HD'],
    ['Arena HD\u0000', 'HD'],
    ['\u200eArena HD\u200b', 'HD'],
    ['Arena ᴴᴰ', 'HD'],
    ['Arena sd', 'SD'],
    ['Arena (576i)', 'SD'],
    ['Arena (240p)', 'SD'],
  ])('removes the quality label from %j', (rawName, quality) => {
    expect(parseChannelName(rawName)).toEqual({baseName: 'Arena', quality});
  });

  test.each([
    ['UK: Arena +1 HD', 'UK: Arena +1'],
    ['|UK| Arena HD', '|UK| Arena'],
    ['Arena (East) HD', 'Arena (East)'],
    ['Arena HD (East)', 'Arena (East)'],
    ['Arena [HD] Extra', 'Arena Extra'],
    ['[HD] Arena', 'Arena'],
    ['Arena HD H265', 'Arena H265'],
    ['Arena HD +1', 'Arena +1'],
    [
      'Arena HD (720p) [Geo-blocked] [Not 24/7]',
      'Arena [Geo-blocked] [Not 24/7]',
    ],
  ])('keeps the rest of %s', (rawName, baseName) => {
    expect(parseChannelName(rawName)).toEqual({baseName, quality: 'HD'});
  });

  test.each([
    'HD',
    '[HD]',
    'HD Suisse',
    'HDTV News',
    'UCSD',
    'Sport 360',
    'Arena HD Extra',
    'Arena HD+',
  ])('finds no label in %s', rawName => {
    expect(parseChannelName(rawName)).toEqual({
      baseName: rawName,
      quality: null,
    });
  });
});

test.each(['湖南卫视HD', '湖南卫视（HD）', '湖南卫视【720p】'])(
  'separates the quality from the unspaced name %s',
  rawName => {
    expect(parseChannelName(rawName)).toEqual({
      baseName: '湖南卫视',
      quality: 'HD',
    });
  },
);
