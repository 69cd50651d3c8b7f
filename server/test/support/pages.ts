/** A whole list, read one item a page so that every cursor is put to work. */
export async function allPages(user, route, args = {}) {
  const items = [];
  let cursor;
  do {
    const page = await user.call(route, { ...args, cursor, limit: 1 });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
