import indexConfig from '../../firestore.indexes.json';

function serializeIndex({ collectionGroup, queryScope, fields }) {
  return JSON.stringify({ collectionGroup, queryScope, fields });
}

function listDeclaredIndexes() {
  const singleFieldIndexes = indexConfig.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...indexConfig.indexes, ...singleFieldIndexes].map(serializeIndex);
}

async function listUsedIndexes(emulatorHost, projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `http://${emulatorHost}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const { reports = [] } = await response.json();

  return reports.map(({ index }) =>
    serializeIndex({
      collectionGroup: index.name.split('/').at(-3),
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }),
  );
}

/** The emulator runs a query without its index, but production refuses it. */
export async function assertIndexesDeclared(emulatorHost, projectIds) {
  const usedIndexes = await Promise.all(projectIds.map((id) => listUsedIndexes(emulatorHost, id)));
  const declaredIndexes = listDeclaredIndexes();
  const missingIndexes = [...new Set(usedIndexes.flat())].filter(
    (index) => !declaredIndexes.includes(index),
  );
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join('\n')}`);
  }
}
