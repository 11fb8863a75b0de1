/** Every item of a list, following its cursors. */
export async function allPages(
  person,
  route,
  { params = {}, query = {} } = {},
) {
  const items = [];
  let cursor;
  do {
    const page = await person.call(route, {
      params,
      query: { ...query, cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
