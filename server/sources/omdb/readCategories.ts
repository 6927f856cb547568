import {appendToList} from '../../appendToList';
import {GENRES} from '../../catalog/genres';
import {readTable} from './readTable';

const LABELS = [
  ...GENRES,
  'pornographic',
  'erotic',
  'explicit',
  'ageRated',
] as const;

export type CategoryLabel = (typeof LABELS)[number];

/**
 * omdb.org's category ids; their names are not unique. Any other category has
 * the labels of its nearest listed ancestor.
 */
const CATEGORY_IDS: Record<CategoryLabel, number[]> = {
  Action: [28, 82, 18385],
  Adventure: [12],
  Animation: [16],
  Biography: [2890, 19717],
  Comedy: [35, 126, 1125, 10105, 16304, 17126, 18385],
  Crime: [80, 1125, 17126],
  Documentary: [99, 19717],
  Drama: [18, 2890, 14942],
  Family: [17, 869, 10105],
  Fantasy: [14],
  History: [36, 14942],
  Horror: [27, 16304],
  Lifestyle: [],
  Music: [22],
  Mystery: [79],
  Reality: [3113, 7929, 19823],
  Romance: [19, 126],
  'Science Fiction': [878],
  Sport: [10107],
  Thriller: [53, 79],
  War: [31, 32],
  Western: [37],
  // Sex film, sexploitation and the other subgenres of "Erotic Film".
  pornographic: [3107, 3108, 3109, 3110, 3112, 18215],
  erotic: [2916],
  // The audience note "Sexually Explicit".
  explicit: [873],
  // The American ratings G, PG, PG-13 and R.
  ageRated: [21017, 21018, 21019, 21020],
};

/** Returns the labels by title id. */
export async function readCategories(
  directory: string,
): Promise<Map<string, CategoryLabel[]>> {
  const parentIds = new Map<string, string>();
  await readTable(directory, 'all_categories', row => {
    parentIds.set(row.id, row.parent_id);
  });

  function resolveLabels(categoryId: string): CategoryLabel[] {
    const labels = LABELS.filter(label =>
      CATEGORY_IDS[label].includes(Number(categoryId)),
    );
    const parentId = parentIds.get(categoryId);
    return labels.length === 0 && parentId ? resolveLabels(parentId) : labels;
  }

  const labelsByTitleId = new Map<string, CategoryLabel[]>();
  await readTable(directory, 'movie_categories', row => {
    for (const label of resolveLabels(row.category_id)) {
      appendToList(labelsByTitleId, row.movie_id, label);
    }
  });
  return labelsByTitleId;
}
