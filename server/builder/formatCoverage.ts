import type {CatalogTitle} from '../catalog/catalogTitle';
import {hasValue} from '../sources/sourceTitle';

const FIELDS = [
  'year',
  'plot',
  'genres',
  'cast',
  'posterUrl',
  'rating',
  'trailerUrl',
] as const;
const POPULAR_TITLE_COUNT = 5000;
const LABEL_WIDTH = 18;
const CELL_WIDTH = 11;

function formatRow(label: string, cells: readonly string[]): string {
  return (
    label.padEnd(LABEL_WIDTH) +
    cells.map(cell => cell.padStart(CELL_WIDTH)).join('')
  );
}

function formatCoverageRow(label: string, titles: CatalogTitle[]): string {
  const percentages = FIELDS.map(field => {
    const count = titles.filter(({record}) => hasValue(record[field])).length;
    return `${((100 * count) / Math.max(titles.length, 1)).toFixed(1)}%`;
  });
  return formatRow(label, [String(titles.length), ...percentages]);
}

/** Returns a table of the share of titles that have a value in each field. */
export function formatCoverage(titles: CatalogTitle[]): string {
  const rows = ['movie', 'show'].flatMap(kind => {
    const rankedTitles = titles
      .filter(title => title.kind === kind)
      .sort((first, second) => second.popularity - first.popularity);
    return [
      formatCoverageRow(`All ${kind}s`, rankedTitles),
      formatCoverageRow(
        `Top ${POPULAR_TITLE_COUNT} ${kind}s`,
        rankedTitles.slice(0, POPULAR_TITLE_COUNT),
      ),
    ];
  });
  return [formatRow('', ['titles', ...FIELDS]), ...rows].join('\n');
}
