import {appendToList} from '../../appendToList';
import {collapseWhitespace} from '../sourceText';
import {decodeArticleName} from '../wikipedia/articleName';
import {parseAbstract} from './parseAbstract';
import {readTable} from './readTable';

// Every function in this module returns a map whose keys are title ids.

const YOUTUBE_KEY = /^[\w-]{11}$/;

export interface Alias {
  name: string;
  isOfficialEnglish: boolean;
}

interface Votes {
  average: number;
  count: number;
}

interface Links {
  articleNames: Map<string, string>;
  imdbIds: Map<string, string>;
}

export async function readAliases(
  directory: string,
): Promise<Map<string, Alias[]>> {
  const aliases = new Map<string, Alias[]>();
  await readTable(directory, 'all_movie_aliases_iso', row => {
    const name = collapseWhitespace(row.name);
    const isOfficialEnglish =
      row.language_iso_639_1 === 'en' && row.official_translation === '1';
    if (name) {
      appendToList(aliases, row.movie_id, {name, isOfficialEnglish});
    }
  });
  return aliases;
}

export async function readPlots(
  directory: string,
): Promise<Map<string, string>> {
  const plots = new Map<string, string>();
  await readTable(directory, 'movie_abstracts_en', row => {
    const plot = parseAbstract(row.abstract);
    if (plot !== null) {
      plots.set(row.movie_id, plot);
    }
  });
  return plots;
}

export async function readVotes(
  directory: string,
): Promise<Map<string, Votes>> {
  const votes = new Map<string, Votes>();
  await readTable(directory, 'all_votes', row => {
    votes.set(row.movie_id, {
      average: Number(Number(row.vote_average).toFixed(1)),
      count: Number(row.votes_count),
    });
  });
  return votes;
}

export async function readPosterUrls(
  directory: string,
): Promise<Map<string, string>> {
  const posterUrls = new Map<string, string>();
  await readTable(directory, 'image_ids', row => {
    // Series have the object type "Movie" too.
    if (row.object_type === 'Movie') {
      const query = row.image_version ? `?v=${row.image_version}` : '';
      posterUrls.set(
        row.object_id,
        `https://www.omdb.org/image/default/${row.image_id}.jpeg${query}`,
      );
    }
  });
  return posterUrls;
}

/** Prefers an English trailer. */
export async function readTrailerUrls(
  directory: string,
): Promise<Map<string, string>> {
  const trailerUrls = new Map<string, string>();
  await readTable(directory, 'trailers', row => {
    const isValid = row.source === 'youtube' && YOUTUBE_KEY.test(row.key);
    if (
      isValid &&
      (row.language_iso_639_1 === 'en' || !trailerUrls.has(row.movie_id))
    ) {
      trailerUrls.set(
        row.movie_id,
        `https://www.youtube.com/watch?v=${row.key}`,
      );
    }
  });
  return trailerUrls;
}

export async function readLinks(directory: string): Promise<Links> {
  const links: Links = {articleNames: new Map(), imdbIds: new Map()};
  await readTable(directory, 'movie_links', row => {
    if (row.source === 'wikipedia' && row.language_iso_639_1 === 'en') {
      links.articleNames.set(row.movie_id, decodeArticleName(row.key));
    } else if (row.source === 'imdbmovie') {
      links.imdbIds.set(row.movie_id, row.key);
    }
  });
  return links;
}
