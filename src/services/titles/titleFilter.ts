import type {TitleFilter} from '../../types/library';

export type YearBound = 'minYear' | 'maxYear';

export const EMPTY_FILTER: TitleFilter = {
  genres: [],
  minYear: null,
  maxYear: null,
  minRating: 0,
  group: null,
};

export function countActiveCriteria(filter: TitleFilter): number {
  return [
    filter.genres.length > 0,
    filter.minYear !== null || filter.maxYear !== null,
    filter.minRating > 0,
    filter.group !== null,
  ].filter(Boolean).length;
}

/** Whether an arriving record can change which titles match. */
export function dependsOnMetadata(filter: TitleFilter): boolean {
  return countActiveCriteria({...filter, group: null}) > 0;
}

export function toggleGenre(filter: TitleFilter, genre: string): TitleFilter {
  const genres = filter.genres.includes(genre)
    ? filter.genres.filter(other => other !== genre)
    : [...filter.genres, genre];
  return {...filter, genres};
}

/** Moves the other bound too when minYear would exceed maxYear. */
export function setYearBound(
  filter: TitleFilter,
  bound: YearBound,
  year: number | null,
): TitleFilter {
  const newFilter = {...filter, [bound]: year};
  const {minYear, maxYear} = newFilter;
  const isInverted = minYear !== null && maxYear !== null && minYear > maxYear;
  return isInverted ? {...filter, minYear: year, maxYear: year} : newFilter;
}
