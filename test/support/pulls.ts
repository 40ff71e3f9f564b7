/** Brings a person's phone up to date, and returns the way to pull what has changed since the last pull. */
export async function followChanges(person) {
  let { cursor } = await person.get('/sync');
  return async () => {
    const page = await person.get(`/sync?since=${cursor}`);
    cursor = page.cursor;
    return page;
  };
}
