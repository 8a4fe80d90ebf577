export type Page<Item> = { items: Item[]; nextCursor?: string };

export type FetchPage<Result> = (cursor: string | undefined) => Promise<Result>;

/** Loads a whole list. Only for lists that the booking horizon or a building's size keeps short. */
export async function fetchAllPages<Item>(fetchPage: FetchPage<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== undefined);
  return items;
}
