import {unescape} from 'node:querystring';

/** Turns the URL path segment "Ocean%27s_Eleven" into "Ocean's Eleven". */
export function decodeArticleName(pathSegment: string): string {
  // Unlike decodeURIComponent, unescape accepts a literal "%".
  return unescape(pathSegment).replaceAll('_', ' ');
}

/** Turns "Heat (1995 film)" into "Heat". */
export function removeDisambiguation(articleName: string): string {
  return articleName.replace(
    / \([^()]*\b(?:film|(?:mini)?series|serial)\)$/,
    '',
  );
}
