import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createTemporaryDirectory} from './createTemporaryDirectory';

export const OMDB_FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/omdb');

export const WIKIPEDIA_MOVIE = {
  title: 'Quiet Harbor',
  year: 2012,
  cast: ['Ada Lead'],
  genres: ['Animated', 'Silent'],
  href: 'Quiet_Harbor_(2012_film)',
  extract: 'Quiet Harbor is a 2012 American drama film based on a novel.',
  thumbnail: 'https://images.invalid/harbor.jpg',
  thumbnail_width: 200,
  thumbnail_height: 300,
};

export const TVMAZE_SHOW = {
  id: 7,
  url: 'https://shows.invalid/7',
  name: 'Night Ferry',
  type: 'Animation',
  genres: ['Science-Fiction', 'Medical'],
  premiered: '2015-02-01',
  rating: {average: 8.2},
  weight: 90,
  image: {medium: 'https://images.invalid/ferry.jpg'},
  summary: '<p><b>Night</b> Ferry sails.</p><p>Salt &amp; fog&nbsp;follow.</p>',
};

/** Returns the directory. */
export function writeJsonFile(
  fileName: string,
  value: unknown,
  directory = createTemporaryDirectory(),
) {
  mkdirSync(directory, {recursive: true});
  writeFileSync(path.join(directory, fileName), JSON.stringify(value));
  return directory;
}
