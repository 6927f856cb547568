import type {RawEntry} from '../entryTypes';
import {createRawEntry} from '../parser/createRawEntry';
import {createEntryClassifier} from './classifyEntry';

const SERIES_URL = 'http://panel.example.com/series/user/secret/1.mkv';

function classifyName(
  rawName: string,
  fields: Partial<RawEntry> = {},
  sourceUrl: string | null = null,
) {
  return createEntryClassifier(sourceUrl)({
    ...createRawEntry(rawName),
    streamUrl: 'http://example.com/index.m3u8',
    ...fields,
  });
}

describe('entry kind', () => {
  test.each([
    ['Making Of S01E01', 'http://example.com/movie/1.mkv', 'movie'],
    ['The Reunion', SERIES_URL, 'episode'],
    ['Heat (1995)', 'http://example.com/1.MKV?token=a#t=1', 'movie'],
    ['10x10 (2018)', 'http://example.com/1.mkv', 'movie'],
    ['Heat.1995.DD5.1x264', 'http://example.com/1.mkv', 'movie'],
    ['Star Wars Episode 1 (1999)', 'http://example.com/1.mkv', 'movie'],
    ['Heat', 'smb://example.com/FILMS/1.avi', 'movie'],
    ['Heat', 'http://example.com/homemovies/1.avi', 'channel'],
    ['Heat (1995)', 'http://example.com/movies/1.m3u8', 'channel'],
    ['Friends 7x24', 'http://example.com/1.mkv', 'episode'],
    ['Friends 1x02', 'http://example.com/live/1.ts', 'episode'],
    ['Cinema', 'http://movie/1.ts', 'channel'],
    ['Cinema', 'http://example.com?next=/movie/1.mp4', 'channel'],
  ])('classifies %s at %s as %s', (rawName, streamUrl, kind) => {
    expect(classifyName(rawName, {streamUrl}).kind).toBe(kind);
  });

  test.each([
    ['Holiday', 'http://example.com/1.mp4', 'movie'],
    ['Heat (1995)', 'http://example.com/download', 'movie'],
    ['Friends 7x24', 'http://example.com/download', 'episode'],
    ['TV 2000', 'http://example.com/download', 'channel'],
  ])(
    'classifies %s at %s with a duration as %s',
    (rawName, streamUrl, kind) => {
      expect(classifyName(rawName, {streamUrl, hasDuration: true}).kind).toBe(
        kind,
      );
    },
  );

  test.each([
    ['heat.mkv', 'movie'],
    ['../clips/heat.mkv', 'channel'],
    ['/heat.mkv', 'channel'],
  ])(
    'classifies the relative URL %s by its resolved path',
    (streamUrl, kind) => {
      const sourceUrl = 'http://example.com/Movies/all.m3u';
      expect(classifyName('Heat', {streamUrl}, sourceUrl).kind).toBe(kind);
    },
  );

  test.each([
    'News 24x7',
    'News 24x07',
    'Sports 7x24',
    '7×24 Movies HD',
    '新闻7x24小时',
    'News 24x365',
    '4x4 Trails',
    'Relay 4x100',
    'Test 640x360',
    'S4C',
    'E4',
    'Sports1 E2',
    'Series 1',
    'Episode 1',
  ])('keeps %s a channel', rawName => {
    expect(classifyName(rawName).kind).toBe('channel');
  });
});

describe('episode names', () => {
  const expectedEpisode = {
    kind: 'episode',
    baseName: 'Tide Tables',
    season: 2,
    episode: 5,
  };

  test.each([
    'Tide Tables S02E05',
    'Tide Tables s2e5',
    'Tide TablesS02E05',
    'EN\u00a0-\u00a0Tide\u00a0Tables\u00a0S02\u00a0E05\u00a0HD',
    'Tide Tables S02 E05',
    'Tide Tables S02 - E05',
    'Tide Tables S2:E5',
    'Tide Tables S02xE05',
    'Tide Tables S02 Ep. 5',
    'Tide Tables (S02E05)',
    'Tide Tables | S02E05',
    'Tide Tables 2x05',
    'Tide Tables [02×05]',
    'Tide Tables Season 2, Episode 5',
    'Tide Tables - Saison 2 Épisode 5',
    'Tide Tables Staffel 2 Folge 5',
    'Tide Tables Temporada 2 Capítulo 5',
    'Tide Tables 2. Sezon 5. Bölüm',
    'Tide Tables Сезон 2 Серия 5',
    'Tide Tables 2 сезон 5 серия',
    'Tide Tables S02E05E06',
    'Tide Tables S02E05-06',
    'Tide Tables S02E05-S02E06',
    'Tide Tables 2x05-2x06',
    'Tide Tables S02E05v2',
    'Tide Tables S02 Tide Tables - S02E05',
    'Tide Tables - Season 2 - S02E05',
    'Tide Tables 4K S02E05',
    'Tide Tables [MULTI-SUB] S02E05',
    'Tide_Tables_S02E05_720p',
    'Tide.Tables.2019.S02E05.1080p.WEB.H264-GRP.mkv',
    'Tide.Tables.S02E05.PROPER.720p',
    'Tide.Tables.S02E05.GERMAN.DL.1080p',
    'Tide.Tables.S02E05.WEB.x264-GRP',
    'Tide Tables S02E05-720p',
    '[SomeGroup] Tide Tables S02E05 [A1B2C3D4].mkv',
  ])('reads %s at any URL', rawName => {
    expect(classifyName(rawName)).toMatchObject({
      ...expectedEpisode,
      episodeTitle: null,
    });
  });

  test.each([
    ['Tide Tables T2 E5', 2],
    ['Tide Tables 2x5', 2],
    ['Tide Tables S2 - 05', 2],
    ['Tide Tables S02 Tide Tables - Episode 5', 2],
    ['Tide Tables (Season 2) Episode 5', 2],
    ['Tide Tables [S02] [E05]', 2],
    ['Tide Tables Episode 5', 1],
    ['Tide Tables EP05', 1],
    ['Tide Tables #5', 1],
    ['Tide Tables - 05v2 [720p]', 1],
    ['Tide Tables 2nd Season - 05', 2],
    ['Tide Tables (Saison 2) Episode 5', 2],
    ['Tide Tables 2ª Temporada Episódio 5', 2],
    ['Tide Tables 第2季 第5集', 2],
    ['Tide Tables 第5話', 1],
    ['Tide Tables 시즌2 5화', 2],
    ['Tide Tables الحلقة 5', 1],
    ['Tide Tables 5. Bölüm', 1],
    ['Tide Tables серия 5', 1],
    ['[SomeGroup] Tide Tables - 05 (1080p)', 1],
  ])('reads %s at a series URL', (rawName, season) => {
    expect(classifyName(rawName, {streamUrl: SERIES_URL})).toMatchObject({
      ...expectedEpisode,
      season,
    });
  });

  test.each([
    ['DE - Dark (2017) S02E05', 'Dark', 2017, 'DE'],
    ['Doctor.Who.2005.S02E05', 'Doctor Who', 2005, null],
    ['Lost (2004-2010) S02E05', 'Lost', 2004, null],
    ['The Office (US) S02E05', 'The Office (US)', null, null],
    ['FBI: Most Wanted S02E05', 'FBI: Most Wanted', null, null],
    ['ER - S02E05', 'ER', null, null],
    ['Space: 1999 S02E05', 'Space: 1999', null, null],
    ['1923.S02E05', '1923', null, null],
    ['11.22.63 S01E05', '11.22.63', null, null],
    ['S.W.A.T.2017.S02E05', 'S.W.A.T.', 2017, null],
    ['進撃の巨人S02E05', '進撃の巨人', null, null],
  ])('reads the show in %s', (rawName, baseName, year, language) => {
    expect(classifyName(rawName)).toMatchObject({baseName, year, language});
  });

  test.each([
    ['Tide Tables - S02E05 - Low Water', null],
    ['Tide Tables S02E05: Low Water [HD]', 'HD'],
    ['Tide Tables [S02E05] Low Water.mkv', null],
    ['Tide Tables - S02E05-E06 - Low Water', null],
    ['Tide.Tables.S02E05.Low.Water.1080p.WEB-DL', 'FHD'],
  ])('reads the episode title and quality in %s', (rawName, quality) => {
    expect(classifyName(rawName)).toMatchObject({
      episodeTitle: 'Low Water',
      quality,
    });
  });

  test.each([
    ['07x24', 7, 24],
    ['1x264', 1, 264],
    ['S00E00', 0, 0],
    ['S01E1071', 1, 1071],
    ['S2024E15', 2024, 15],
  ])('reads the numbers in %s', (marker, season, episode) => {
    expect(classifyName(`Tide Tables ${marker}`)).toMatchObject({
      season,
      episode,
    });
  });

  test('takes the show from the group when the name starts with the marker', () => {
    const entry = classifyName('S02E05 - Low Water', {
      group: 'Tide Tables Season 2',
    });
    expect(entry).toMatchObject(expectedEpisode);
  });

  test('reads a four-digit episode number after a dash', () => {
    expect(
      classifyName('Tide Tables - 1071 (1080p)', {streamUrl: SERIES_URL}),
    ).toMatchObject({baseName: 'Tide Tables', episode: 1071});
  });

  test('lists an episode without a marker under the title before its year', () => {
    expect(
      classifyName('F1.2023.Monaco.GP.720p', {streamUrl: SERIES_URL}),
    ).toMatchObject({
      baseName: 'F1',
      episodeTitle: 'F1 2023 Monaco GP',
      quality: 'HD',
    });
  });

  test.each([
    'Late News 2024-03-05',
    'Late News 2024 03 05',
    'Late News - 13.03.2024',
    'Late News 13/03/2024',
  ])('lists %s under its show, without numbers', rawName => {
    expect(classifyName(rawName, {streamUrl: SERIES_URL})).toMatchObject({
      baseName: 'Late News',
      year: null,
      season: null,
      episode: null,
      episodeTitle: rawName,
    });
  });

  test.each([SERIES_URL, 'http://example.com/1.ts'])(
    'classifies an entry at %s independently of earlier ones',
    streamUrl => {
      const names = [
        'Dark S01E01 4K',
        'Dark S01E02',
        'Dark Matter S01E01',
        'Dark Matter S01E02',
        'Dark Matter S01E03a',
        'Dark Matter S01E03a',
        'Dark HD',
        'Dark - 05',
        'Dark 1x03',
        'Dark 05',
      ];
      const entries = names.map(name => ({...createRawEntry(name), streamUrl}));
      expect(entries.map(createEntryClassifier(null))).toEqual(
        names.map(name => classifyName(name, {streamUrl})),
      );
    },
  );
});
