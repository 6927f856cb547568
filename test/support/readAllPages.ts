import type {Page, PageCursor} from '../../src/types/library';

export async function readAllPages<Item>(
  listPage: (cursor: PageCursor | null) => Promise<Page<Item>>,
) {
  let page = await listPage(null);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await listPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
