import {readTable} from './readTable';

interface SeriesParts {
  /** The series id by season id and by episode id. */
  seriesIds: Map<string, string>;
  /** By series id. A series' own date is usually that of its latest episode. */
  premiereDates: Map<string, string>;
}

export async function readSeriesParts(directory: string): Promise<SeriesParts> {
  const seriesIds = new Map<string, string>();
  const premiereDates = new Map<string, string>();

  function addPart(partId: string, seriesId: string, date: string): void {
    seriesIds.set(partId, seriesId);
    const earliestDate = premiereDates.get(seriesId);
    if (date && (!earliestDate || date < earliestDate)) {
      premiereDates.set(seriesId, date);
    }
  }

  await readTable(directory, 'all_seasons', row =>
    addPart(row.id, row.parent_id, row.date),
  );
  await readTable(directory, 'all_episodes', row =>
    addPart(row.id, row.series_id, row.date),
  );
  return {seriesIds, premiereDates};
}
