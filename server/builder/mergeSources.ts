import type {CatalogTitle} from '../catalog/catalogTitle';
import type {CuratedRecord} from '../catalog/curatedRecord';
import {convertCuratedRecord} from '../sources/curated';
import {
  hasValue,
  MAX_CAST_COUNT,
  type SourceName,
  type SourceTitle,
  type TitleFields,
} from '../sources/sourceTitle';
import {addCuratedTitles} from './addCuratedTitles';
import {groupTitles} from './groupTitles';
import {removeConflictingAliases} from './removeConflictingAliases';
import {sumPopularity, type TitleGroup} from './titleGroup';

const SOURCE_PRECEDENCE: SourceName[] = [
  'curated',
  'tvmaze',
  'omdb',
  'wikipedia',
];

/** A curated null or empty list is deliberate: it removes the open value. */
function providesField(title: SourceTitle, field: keyof TitleFields): boolean {
  return title.sourceName === 'curated'
    ? title[field] !== undefined
    : hasValue(title[field]);
}

function mergeGroup(group: TitleGroup): CatalogTitle {
  const rankedTitles = SOURCE_PRECEDENCE.flatMap(name =>
    group.filter(title => title.sourceName === name),
  );
  const attributions = new Map<SourceName, SourceTitle['attribution']>();

  function selectField<Field extends keyof TitleFields>(
    field: Field,
  ): SourceTitle[Field] | undefined {
    const provider = rankedTitles.find(title => providesField(title, field));
    if (provider) {
      attributions.set(provider.sourceName, provider.attribution);
    }
    return provider?.[field];
  }

  const fields: TitleFields = {
    title: selectField('title') ?? group[0].title,
    year: selectField('year') ?? null,
    rating: selectField('rating') ?? null,
    plot: selectField('plot') ?? null,
    genres: selectField('genres') ?? [],
    cast: [...new Set(selectField('cast'))].slice(0, MAX_CAST_COUNT),
    posterUrl: selectField('posterUrl') ?? null,
    trailerUrl: selectField('trailerUrl') ?? null,
  };
  return {
    // Open ids come first because a curated id changes with its title or year.
    publicIds: group.map(title => title.publicId).reverse(),
    kind: group[0].kind,
    names: group.map(({title}) => title),
    aliases: group.flatMap(title => title.aliases),
    countryCode:
      rankedTitles.find(title => title.countryCode)?.countryCode ?? null,
    popularity: sumPopularity(group),
    record: {...fields, sources: [...attributions.values()]},
  };
}

function isAdultTitle(group: TitleGroup): boolean {
  const assessments = group.map(title => title.adultContent);
  return (
    assessments.includes('confirmed') ||
    (assessments.includes('suspected') && !assessments.includes('refuted'))
  );
}

export function mergeSources(
  curatedRecords: CuratedRecord[],
  openTitles: SourceTitle[] = [],
): CatalogTitle[] {
  // Wikipedia has only movies and TVmaze only shows; omdb.org overlaps both.
  const groups = groupTitles(
    openTitles.filter(title => title.sourceName === 'omdb'),
    openTitles.filter(title => title.sourceName !== 'omdb'),
  );
  addCuratedTitles(groups, curatedRecords.map(convertCuratedRecord));
  const titles = groups
    .filter(group => group[0].sourceName === 'curated' || !isAdultTitle(group))
    .map(mergeGroup);
  return removeConflictingAliases(titles);
}
