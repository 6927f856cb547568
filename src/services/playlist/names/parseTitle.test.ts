import {parseTitle} from './parseTitle';

function expectTitle(name: string, baseName: string, year: number | null) {
  expect(parseTitle(name)).toMatchObject({baseName, year});
}

describe('parseTitle', () => {
  test.each([
    'Paper Lanterns (2016)',
    'Paper Lanterns(2016)',
    'Paper Lanterns [2016]',
    'Paper Lanterns ( 2016 )',
    'Paper Lanterns（2016）',
    'Paper Lanterns【2016】',
    'Paper Lanterns (USA, 2016)',
    'Paper Lanterns 2016',
    'Paper Lanterns - 2016',
    'Paper Lanterns – 2016',
    'Paper Lanterns, 2016',
    'Paper Lanterns | 2016 | Drama',
    'Paper Lanterns - 2016 - Drama',
    'Paper Lanterns\u00a02016',
    'Paper Lanterns-2016',
    '(2016) Paper Lanterns',
    'Paper Lanterns (2016, Drama)',
    'Paper Lanterns (2016).MKV',
  ])('reads the year in %s', name => {
    expectTitle(name, 'Paper Lanterns', 2016);
  });

  test.each([
    'Paper Lanterns (2016) 4K HDR',
    'Paper Lanterns 4K (2016)',
    'Paper Lanterns Ultra HD (2016)',
    'Paper Lanterns [4K] (2016)',
    'Paper Lanterns - FHD (2016)',
    'Paper Lanterns 4K 2016',
    'Paper Lanterns HD - 2016',
    'Paper Lanterns [MULTI-SUB] - 2016',
    'Paper Lanterns 2016 HD',
    'Paper Lanterns 2016 AAC 2.0',
    'Paper Lanterns (Hindi Dubbed) (2016)',
    'www.example.org - Paper Lanterns (2016) 1080p',
    'Paper Lanterns 2016 (Dual Audio)',
    'Paper Lanterns (Remastered) (2016)',
    'Paper Lanterns (2016) {tmdb-2019}',
    'Paper Lanterns 2016 {edition-Theatrical}',
    'Paper Lanterns 2016 1080p WEB-DL DDP5.1 H.264-GRP',
    'Paper Lanterns 2016 FRENCH BDRip',
    'Paper Lanterns (2016) [1080p] [BluRay] [5.1]',
    'Paper.Lanterns.2016.REPACK.2160p.AMZN.WEB-DL.DDP5.1.HDR.H.265-GRP.mkv',
    'Paper.Lanterns.IMAX.2016.720p',
    'Paper.Lanterns.1080p.2016',
    'Paper.Lanterns.2016.1080p.BluRay [GRP]',
    'Paper.Lanterns.(2016).mp4',
    'Paper_Lanterns_(2016)_720p',
    'Paper.Lanterns.2016-GRP',
    '[SomeGroup] Paper Lanterns (2016) [BD 1080p]',
  ])('removes the release tags in %s', name => {
    expectTitle(name, 'Paper Lanterns', 2016);
  });

  test.each([
    ['EN - Heat', 'EN'],
    ['EN- Heat', 'EN'],
    ['EN| Heat', 'EN'],
    ['DE:Heat', 'DE'],
    ['GER: Heat', 'GER'],
    ['| FR | Heat', 'FR'],
    ['┃NL┃ Heat', 'NL'],
    ['[PT-BR] Heat', 'PT'],
    ['(ES) Heat', 'ES'],
    ['[IT] - Heat', 'IT'],
    ['4K-EN - Heat', 'EN'],
    ['FR 4K | Heat', 'FR'],
    ['VOD | TR | Heat', 'TR'],
    ['AR-SUBS - Heat', 'AR'],
    ['EN ▎ Heat', 'EN'],
    ['EX-YU - Heat', 'EX-YU'],
    ['NF - Heat', null],
    ['D+ - Heat', null],
    ['[4K] Heat', null],
    ['Heat (Hindi)', 'HI'],
    ['Heat.1995.German.DL.720p', 'DE'],
    ['Heat [DE]', 'DE'],
    ['Heat (1995) (FR)', 'FR'],
  ])('separates the language from %s', (name, language) => {
    expect(parseTitle(name)).toMatchObject({baseName: 'Heat', language});
  });

  test.each([
    '1917',
    '2046',
    '300',
    '2.0',
    'Blade Runner 2049',
    'Metro 2033',
    'Class of 1999',
    'Back to 1989',
    'History in HD',
    '2001: A Space Odyssey',
    'The 1975 Live',
    'The War 1939-1945',
    'THX 1138',
    'AI: Artificial Intelligence',
    'IT: Chapter Two',
    'IT: Welcome to Derry',
    'Paris 1889',
    'Wedding [Part 2]',
    'Lecture [03]',
    'TRON: Legacy',
    'RRR - Rise Roar Revolt',
    'MI-5',
    '[REC] 2',
    '(500) Days of Summer',
    'E.T.',
    'R.I.P.D.',
    'L.A. Confidential',
    'G.I. Joe',
    'Monsters, Inc.',
    'Dr. No',
    "Charlotte's Web",
    'The Extended Family',
    'Birdman (or The Virtue of Ignorance)',
    'HD',
    '-',
  ])('leaves the title %s whole', name => {
    expectTitle(name, name, null);
  });

  test.each([
    ['1917 2019', '1917', 2019],
    ['EN - 1917', '1917', null],
    ['US - 2019', 'US', 2019],
    ['EN - IT (2017)', 'IT', 2017],
    ['[REC] (2007)', '[REC]', 2007],
    ['2001.A.Space.Odyssey.1968.1080p', '2001 A Space Odyssey', 1968],
    ['Wonder.Woman.1984.2020.WEBRip', 'Wonder Woman 1984', 2020],
    ['Let.the.Right.One.In.2008.720p', 'Let the Right One In', 2008],
    ['Goonies, The 1985', 'Goonies, The', 1985],
    ['Let Me In 2010', 'Let Me In', 2010],
    ['L.A.Confidential.1997.720p', 'L.A. Confidential', 1997],
    ["Charlotte's Web 720p", "Charlotte's Web", null],
    ['Metro.2033.1080p', 'Metro 2033', null],
    ['Metro 2033 (2024)', 'Metro 2033', 2024],
    ['Sequel 2029', 'Sequel', 2029],
    ['Sequel (2033)', 'Sequel', 2033],
    ['Sequel - 2033', 'Sequel', 2033],
    ['Sequel.2033.1080p.WEB-DL', 'Sequel', 2033],
    ['Up.2009.mkv', 'Up', 2009],
    ['M.1931.mkv', 'M', 1931],
  ])('separates the title from the year in %s', expectTitle);

  test.each([
    ['Che (2008) - Part Two [HD]', 'Che - Part Two', 2008],
    ['Che.2008.Part.1.1080p', 'Che - Part 1', 2008],
    ['Che [Vol. II] (2008)', 'Che [Vol. II]', 2008],
    ['Festival (2019) (Day 2)', 'Festival - Day 2', 2019],
    ['Town.Hall.2024.03.05.720p', 'Town Hall 2024 03 05', 2024],
    ['Vacation 2019 - Rome 4K', 'Vacation 2019 - Rome', 2019],
    ['F1.2023.Italian.GP.1080p', 'F1 2023 Italian GP', 2023],
    ['CS50 (2023) Lecture 2 - Arrays - EN', 'CS50 - Lecture 2 - Arrays', 2023],
    ['Trip (2019) (Rome) [4K]', 'Trip (Rome)', 2019],
    ['Heat.1995.XviD-GRP.CD2.avi', 'Heat - CD 2', 1995],
    ['Heat 1995 - FHD', 'Heat', 1995],
    ['Heat 1995 - Special Edition', 'Heat - Special Edition', 1995],
    ['Heat 1995 - EN', 'Heat', 1995],
    ['Heat 1995 - Bluray-1080p', 'Heat', 1995],
  ])('keeps only the text that identifies the work in %s', expectTitle);

  test.each([
    ['Heat (1995) CD1', 'Heat'],
    ['Heat.1995.EXTENDED.720p', 'Heat'],
    ['Heat.1995.UNKNOWN.720p', 'Heat'],
    ['Dune.2024.Part.2.EXTENDED.720p', 'Dune - Part 2'],
    ['The Godfather (1974) Part II', null],
    ['Kill Bill (2004) Vol. 2', null],
    ['Heat (1995) Al Pacino', 'Heat'],
    ['Heat.1995.UNKNOWN.1080p.BluRay', 'Heat'],
    ['Dune: Part Two (2024)', null],
    ['F1.2025.Monaco.GP', null],
    ['Vacation 2015 Rome 4K', null],
  ])('gives %s the lookupTitle %s', (name, lookupTitle) => {
    expect(parseTitle(name).lookupTitle).toBe(lookupTitle);
  });

  test('reads no language from a subtitle', () => {
    expect(parseTitle('F1.2023.Italian.GP.1080p').language).toBeNull();
  });

  test.each([
    ['Heat (1995) 4K', 'UHD'],
    ['4K-EN - Heat', 'UHD'],
    ['Heat.1995.1080p.BluRay', 'FHD'],
    ['Heat (1995) 1280x720', 'HD'],
    ['Heat [SD] (1995)', 'SD'],
    ['Heat.1995.HDTV', null],
    ['Heat.1995.BluRay.DTS-HD.MA', null],
    ['Heat (1995)', null],
  ])('reads the quality of %s', (name, quality) => {
    expect(parseTitle(name).quality).toBe(quality);
  });
});
