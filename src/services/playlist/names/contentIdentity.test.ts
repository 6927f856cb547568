import {createEntryRuns} from '../createEntryRuns';
import {createRawEntry} from '../parser/createRawEntry';
import {createEntryClassifier} from './classifyEntry';

const FILE_URL = 'http://nas.example.com/films/1.mkv';
const SERIES_URL = 'http://panel.example.com/series/1.mkv';

function listContentKeys(names: string[], streamUrl: string) {
  const entries = names
    .map(name => ({...createRawEntry(name), streamUrl}))
    .map(createEntryClassifier(null));
  return entries
    .flatMap(entry => createEntryRuns([entry]))
    .map(run => run.episodeKeys[0] ?? run.item.contentKey);
}

function expectDistinctKeys(names: string[], streamUrl: string) {
  const keys = listContentKeys(names, streamUrl);
  expect(keys).toEqual([...new Set(keys)]);
}

function expectKey(expectedKey: string, names: string[], streamUrl: string) {
  expect(listContentKeys(names, streamUrl)).toEqual(
    names.map(() => expectedKey),
  );
}

describe('movies', () => {
  test.each([
    ['Heat (1995) CD1', 'Heat (1995) CD2', 'Heat (1995)'],
    ['Heat (1995) [Disc 1]', 'Heat (1995) [Disc 2]'],
    ['Heat (1995) DVD1', 'Heat (1995) DVD2'],
    ['Heat (1995) 720p Part A', 'Heat (1995) 720p Part B'],
    ['Heat.1995.XviD-GRP.cd1.avi', 'Heat.1995.XviD-GRP.cd2.avi'],
    ['Heat DVDRip 1of2', 'Heat DVDRip 2of2'],
    ['Heat (1995)', 'Heat (1995) [1080p]-trailer', 'Heat (1995) - Interview'],
    ['Heat (1995)', 'Heat.1995.EXTENDED.720p', "Heat (Director's Cut) (1995)"],
    ['Heat (1995)', 'Heat (1995) {edition-Black and White}'],
    ['F1.2023.Monaco.GP', 'F1.2023.Italian.GP', 'F1.2023.Spanish.GP'],
    ['F1 - 2023 - Monaco', 'F1 - 2023 - Monza'],
    ['Cup.2022.ENG.vs.FRA.720p', 'Cup.2022.ENG.vs.USA.720p'],
    ['Final.2023.1080p.1st.Half', 'Final.2023.1080p.2nd.Half'],
    ['Fight Night (2024) (Prelims)', 'Fight Night (2024) (Main Card)'],
    ['PyCon 2023 | Keynote', 'PyCon 2023 | Lightning Talks'],
    ['Festival 2023 - Comedy', 'Festival 2023 - Drama'],
    ['Course (2020) Learn French', 'Course (2020) Learn German'],
    ['Course (2020) 5.1', 'Course (2020) 7.1'],
    ['Intro to C', 'Intro to C++', 'Intro to C#'],
    ['Physics [Lecture 1]', 'Physics [Lecture 2]'],
    ['Town Hall [2024-03-05]', 'Town Hall [2024-03-06]'],
    ['Trip (Rome, 2019)', 'Trip (Paris, 2019)', 'Trip (2019, Oslo)'],
    ['Christmas_2019_001.mp4', 'Christmas_2019_002.mp4'],
    ['christmas-2019-tree', 'christmas-2019-gifts'],
    ['Wedding 2019 Cam 1 HD', 'Wedding 2019 Cam 2 HD'],
    ['Frieren [105][1080p]', 'Frieren [106][1080p]', 'Frieren [1080p][107]'],
    ['Война и мир (1966) DVDRip Часть 1', 'Война и мир (1966) DVDRip Часть 2'],
    ['赤壁（2008）（上集）', '赤壁（2008）（下集）'],
  ])('separates %s from %s', (...names) => {
    expectDistinctKeys(names, FILE_URL);
  });

  test.each([
    'Heat (1995) Hindi Dubbed',
    'Heat (1995) Türkçe Dublaj',
    'Heat (1995) SUB ITA',
    'Heat (1995) Sub Indo',
    'Heat (1995) Français',
    'Heat (1995) [HDR 10]',
    'Heat (1995) Blu Ray 1080 10 bit',
    'Heat.1995.REPACK2.German.AC3D.720p',
    'Heat (1995) مترجم',
    'Heat (1995) with English subs',
    'Heat (Latino) (1995)',
    'Heat (1995) 3D SBS ★',
    'Heat (1995) IMDb 8.3',
    'Heat (1995) | Action, Crime',
    'Heat (1995) (1995)',
    'Heat (1995) - Theatrical Cut',
    'Heat (1995) {tmdb-949} [DTS 5.1][x264]-GRP',
    'Heat (1995) (1080p BluRay x265 AAC 5.1 Someone)',
    'Heat (1995).1080p.BluRay.mkv',
    'Heat (1995).mpg',
    'Heat (1995).vob',
    'Heat (1995) [HEVC 265]',
    'Heat (1995) MULTi.1080p.BluRay.x264-Group.mkv',
    'Heat (1995) Remastered.BrRip.x264',
    'Heat.1995.1080p.BluRay.PT.5.1',
    'Heat.1995.LIMITED.German.DD5.1.DL.720p',
    'Heat.1995.iTA.ENG.AC3.BDRip',
    'Heat.1995.NTSC.DVD9-GRP',
    'Heat.1995.20th.Anniversary.Edition.2160p',
    'Heat.1995.HD1080P.国语中字',
  ])('merges the variant %s', name => {
    expectKey('movie:1:heat:1995:', [name], FILE_URL);
  });

  test.each([
    [
      'movie:1:heat cd 1:1995:',
      ['Heat (1995) [CD 1]', 'Heat CD1 (1995)', 'Heat.1995.XviD-GRP.cd1.avi'],
    ],
    [
      'movie:1:heat extended:1995:',
      [
        'Heat (1995) Extended Cut',
        'Heat.1995.EXTENDED.720p',
        'Heat (1995) {edition-Extended} [EXTENDED Bluray-1080p]',
      ],
    ],
    [
      'movie:1:f1 2023 monaco gp:2023:',
      [
        'F1 2023 Monaco GP',
        'F1 2023 - Monaco GP HD',
        'F1.2023.Monaco.GP.1080p50.WEB.h264-GRP',
      ],
    ],
  ])('gives every spelling the key %s', (expectedKey, names) => {
    expectKey(expectedKey, names, FILE_URL);
  });
});

describe('episodes', () => {
  test.each([
    ['Dark S01E05a', 'Dark S01E05b', 'Dark S01E05c', 'Dark S01E05'],
    ['Dark S01E05', 'Dark S01E05.5', 'Dark S01E05-E06'],
    ['Dark - 12 [720p]', 'Dark - 12.5 [720p]'],
    ['Dark S01E05 Part 1', 'Dark S01E05 Part 2'],
    ['Dark - S01E05 - Truths - pt1', 'Dark - S01E05 - Truths - pt2'],
    ['Dark.S01E05.720p.CD1', 'Dark.S01E05.720p.CD2'],
    ['Dark S01E05 A', 'Dark S01E05 B', 'Dark S01E05 (1)', 'Dark S01E05 (2)'],
    ['Dark S01E05', 'Dark.S01E05.EXTENDED.720p', 'Dark.S01E05.720p.sample'],
    ['Dark S01E05 (1/2)', 'Dark S01E05 (2/2)'],
    ['Dark 5. Bölüm 1. Kısım', 'Dark 5. Bölüm 2. Kısım'],
    ['Dark S01E00 - Pilot', 'Dark S01E00 - Making Of'],
    ['News - 13.03.2024', 'News - 13.04.2024'],
    ['News 2024-03-05 Episode 1', 'News 2024-03-06 Episode 1'],
    ['News 2024-03-05 720p Part 1', 'News 2024-03-05 720p Part 2'],
    ['Dark (2017) 2nd Season - 05', 'Dark (2017) - 05'],
    ['Island.2023.S01E01', 'Island.2023.Aftersun.S01E01'],
    ['Traitors (2022) (UK) [4K] S01E01', 'Traitors (2022) (AU) [4K] S01E01'],
    ['Dark.S01E01.720p.CD1', 'Dark.S01E01.720p'],
    ['Dark S01E02 Part 1', 'Dark S01E02 Part 2', 'Dark S01E02 Part 3'],
    ['News [MULTI-SUB] 2024-03-04', 'News [MULTI-SUB] 2024-03-11'],
    ['News 720p 2024-03-05', 'News 720p 2024-03-06'],
    ['Earth (2006) [1080p] - Mountains', 'Earth (2006) [1080p] - Caves'],
    ['Traitors (2022) (UK) S01E01', 'Traitors (2022) (AU) S01E01'],
  ])('separates %s from %s', (...names) => {
    expectDistinctKeys(names, SERIES_URL);
  });

  test.each([
    [
      'episode:1:dark:::1:5',
      [
        'Dark S01E05v2',
        'Dark S01E05x264',
        'Dark S01E05-1080',
        'Dark.S01E05.4K',
        'Dark.S01E05.5.1.AAC',
        'Dark.S01E05.3.Wishes.720p',
        'Dark - S01E05 - Truths, Part 2',
        'Dark - S01E05 - Part Five: Truths',
        'Dark - S01E05 - Truths, Pt.1',
        'Dark - S01E05 - Part 5',
        'Dark - S01E05 - Part V',
        'Dark.S01E05.Part.Five.1080p.WEB-DL',
      ],
    ],
    [
      'episode:1:dark:::1:5a',
      ['Dark S01E05a', 'Dark.S01E05A.720p', 'Dark 1x05a'],
    ],
    [
      'episode:1:dark:::1:5-6',
      ['Dark S01E05E06', 'Dark S01E05-06', 'Dark 1x05-1x06'],
    ],
    [
      'episode:1:dark:::1:5 part 2',
      [
        'Dark S01E05 Part 2',
        'Dark S01E05 Part Two',
        'Dark.S01E05.Truths.720p.cd02',
      ],
    ],
    [
      'episode:1:dark:2017::1:5',
      [
        'Dark (2017) (DE) S01E05',
        'Dark (2017) Staffel 1 S01E05',
        'Dark (2017) - Dark - S01E05',
        'Dark (2017) - Truths - S01E05',
        'Dark (2017) - 005 - S01E05 - Truths',
      ],
    ],
    [
      'episode:1:ghosts us:2021::1:5',
      [
        'Ghosts (2021) (US) S01E05',
        'Ghosts (2021) (US) 4K S01E05',
        'Ghosts (US) (2021) (US) S01E05',
      ],
    ],
    [
      'episode:1:news::::news 2024 03 05',
      ['News 2024-03-05', '4K - News 2024-03-05', 'News.2024.03.05.720p-GRP'],
    ],
  ])('gives every spelling the key %s', (expectedKey, names) => {
    expectKey(expectedKey, names, SERIES_URL);
  });
});
