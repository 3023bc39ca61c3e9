/** `listDocuments` also returns deleted parents, so orphaned subcollections are included. */
async function listDescendants(parent) {
  const collections = await parent.listCollections();
  const children = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const descendants = await Promise.all(children.map(listDescendants));
  return [...children, ...descendants.flat()];
}

/** Returns the path of every document whose path or JSON content matches `pattern`. */
export async function findInDatabase({ db }, pattern) {
  const snapshots = await db.getAll(...(await listDescendants(db)));
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .filter((snapshot) => pattern.test(`${snapshot.ref.path} ${JSON.stringify(snapshot.data())}`))
    .map((snapshot) => snapshot.ref.path);
}
