import type {CuratedRecord} from '../catalog/curatedRecord';
import {openMemoryCatalog} from '../catalog/openCatalog';
import type {SourceName, SourceTitle} from '../sources/sourceTitle';
import {mergeSources} from './mergeSources';

const HARBOR: CuratedRecord = {kind: 'movie', title: 'Harbor', year: 2012};

function createTitle(
  sourceName: SourceName,
  fields: Partial<SourceTitle> = {},
): SourceTitle {
  return {
    ...HARBOR,
    sourceName,
    attribution: {name: sourceName, url: null, license: null},
    publicId: `${sourceName}-1`,
    externalId: null,
    aliases: [],
    popularity: 1,
    adultContent: 'unknown',
    ...fields,
  };
}

type JoinCase = [string, Partial<SourceTitle>, Partial<SourceTitle>];

function countMergedTitles(
  omdbFields: Partial<SourceTitle>,
  wikipediaFields: Partial<SourceTitle>,
) {
  return mergeSources(
    [],
    [
      createTitle('omdb', omdbFields),
      createTitle('wikipedia', wikipediaFields),
    ],
  ).length;
}

test.each<JoinCase>([
  ['one external id', {externalId: 'A'}, {externalId: 'A', title: 'Port'}],
  ['one name in adjacent years', {}, {year: 2013}],
  ['a name that is an alias', {title: 'Hafen', aliases: ['Harbor']}, {}],
])('sources with %s are merged', (_name, omdbFields, wikipediaFields) => {
  expect(countMergedTitles(omdbFields, wikipediaFields)).toBe(1);
});

test.each<JoinCase>([
  ['years 2 apart', {}, {year: 2014}],
  ['different kinds', {kind: 'show'}, {}],
  ['disjoint casts', {cast: ['Ada Lead']}, {cast: ['Ben Support']}],
  ["a remake's link", {externalId: 'A'}, {externalId: 'A', year: 1950}],
])('sources with %s stay separate', (_name, omdbFields, wikipediaFields) => {
  expect(countMergedTitles(omdbFields, wikipediaFields)).toBe(2);
});

test.each<SourceName>(['omdb', 'wikipedia'])(
  'a name that is ambiguous in %s is not merged',
  sourceName => {
    const titles = [
      createTitle('omdb'),
      createTitle('wikipedia'),
      createTitle(sourceName),
    ];
    expect(mergeSources([], titles)).toHaveLength(3);
  },
);

test.each([
  ['confirmed', 'refuted', 0],
  ['suspected', 'unknown', 0],
  ['suspected', 'refuted', 1],
] as const)(
  'adult content %s and %s leaves %i titles',
  (first, second, expectedCount) => {
    expect(
      countMergedTitles({adultContent: first}, {adultContent: second}),
    ).toBe(expectedCount);
  },
);

test('a curated field wins and open data fills the others', () => {
  const titles = mergeSources(
    [{...HARBOR, plot: 'Curated.'}],
    [createTitle('omdb', {year: 2011, plot: 'Open.', rating: 7})],
  );
  expect(titles).toMatchObject([
    {record: {year: 2012, plot: 'Curated.', rating: 7}},
  ]);
});

test('a curated null removes the open value', () => {
  const titles = mergeSources(
    [{...HARBOR, rating: null}],
    [createTitle('omdb', {rating: 7})],
  );
  expect(titles).toMatchObject([{record: {rating: null}}]);
});

test('a later curated record overrides an earlier one field by field', () => {
  const titles = mergeSources([
    {...HARBOR, plot: 'First.', cast: ['Ada Lead']},
    {...HARBOR, plot: 'Second.'},
  ]);
  expect(titles).toMatchObject([
    {record: {plot: 'Second.', cast: ['Ada Lead']}},
  ]);
});

test('only sources that contribute a value are credited', () => {
  const titles = mergeSources(
    [HARBOR],
    [createTitle('omdb'), createTitle('wikipedia', {plot: 'Open.'})],
  );
  expect(titles).toMatchObject([
    {record: {sources: [{name: 'Cueshelf'}, {name: 'wikipedia'}]}},
  ]);
});

test('an id stays valid when a later build adds titles and sources', () => {
  const wikipediaTitle = createTitle('wikipedia');
  const firstCatalog = openMemoryCatalog(mergeSources([], [wikipediaTitle]));
  const secondCatalog = openMemoryCatalog(
    mergeSources(
      [HARBOR],
      [
        createTitle('omdb', {title: 'Other', publicId: 'omdb-0'}),
        createTitle('omdb'),
        wikipediaTitle,
      ],
    ),
  );

  const publicId = firstCatalog.findByQuery(HARBOR)?.publicId ?? '';

  expect(secondCatalog.findById(publicId)?.detailsJson).toContain('Harbor');
});

test("a name wins over a popular title's alias in the same year", () => {
  const popularFields = {title: 'Port', aliases: ['Harbor'], popularity: 90};
  const catalog = openMemoryCatalog(
    mergeSources(
      [],
      [
        createTitle('omdb', popularFields),
        createTitle('omdb', {publicId: 'omdb-2'}),
      ],
    ),
  );

  expect(catalog.findByQuery(HARBOR)?.publicId).toBe('omdb-2');
});
