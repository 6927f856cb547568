import type {CatalogTitle} from '../catalog/catalogTitle';
import {createStrictKey} from '../catalog/titleKeys';

function createNameId({kind, record}: CatalogTitle, name: string): string {
  return `${kind} ${record.year} ${createStrictKey(name)}`;
}

/**
 * Removes each alias that is the name of a title of the same kind and year, so
 * that "Megalodon" (2018) does not select the more popular "The Meg".
 */
export function removeConflictingAliases(
  titles: CatalogTitle[],
): CatalogTitle[] {
  const nameIds = new Set(
    titles.flatMap(title => title.names.map(name => createNameId(title, name))),
  );
  return titles.map(title => ({
    ...title,
    aliases: title.aliases.filter(
      alias => !nameIds.has(createNameId(title, alias)),
    ),
  }));
}
