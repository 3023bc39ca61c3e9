/** Returns every document of the server's project by path, orphaned subcollections included. */
export async function dumpDatabase({ projectId }) {
  const databaseUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${projectId}/databases/(default)`;
  const response = await fetch(`${databaseUrl}/documents:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const documents = (await response.json()).flatMap((row) => row.document ?? []);
  return Object.fromEntries(documents.map(({ name, fields }) => [name, fields]));
}
