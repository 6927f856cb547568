/** Every source's genres are mapped to this list. */
export const GENRES = [
  'Action',
  'Adventure',
  'Animation',
  'Biography',
  'Comedy',
  'Crime',
  'Documentary',
  'Drama',
  'Family',
  'Fantasy',
  'History',
  'Horror',
  'Lifestyle',
  'Music',
  'Mystery',
  'Reality',
  'Romance',
  'Science Fiction',
  'Sport',
  'Thriller',
  'War',
  'Western',
] as const;

export type Genre = (typeof GENRES)[number];

/** Labels of Wikipedia and TVmaze that differ from the genre's name. */
const GENRE_SYNONYMS: Partial<Record<Genre, string[]>> = {
  Action: ['Martial Arts', 'Superhero'],
  Animation: ['Animated', 'Anime'],
  Comedy: ['Satire'],
  Crime: ['Noir'],
  Family: ['Children'],
  History: ['Historical'],
  Horror: ['Slasher'],
  Lifestyle: ['DIY', 'Food', 'Travel'],
  Music: ['Dance', 'Musical'],
  Reality: ['Game Show'],
  'Science Fiction': ['Science-Fiction'],
  Sport: ['Sports'],
  Thriller: ['Espionage', 'Spy', 'Suspense'],
};

/** Drops labels that have no equivalent in GENRES. */
export function mapGenres(labels: string[]): Genre[] {
  return GENRES.filter(genre =>
    labels.some(
      label => label === genre || GENRE_SYNONYMS[genre]?.includes(label),
    ),
  );
}
