const SERVER_METADATA = { fromCache: false, hasPendingWrites: false };

class Timestamp {
  constructor(seconds, nanoseconds) {
    Object.assign(this, { seconds, nanoseconds });
  }

  toMillis() {
    return this.seconds * 1000;
  }
}

export function createTimestamp(epochMs) {
  return new Timestamp(Math.floor(epochMs / 1000), 0);
}

/** `parent` is the fake Firestore instance or another reference. */
function createReference(parent, ...segments) {
  const path = [parent.path, ...segments].filter(Boolean).join('/');
  return { firestore: parent.firestore ?? parent, path };
}

function readDocument({ firestore, path }) {
  const data = firestore.documents[path];
  return {
    id: path.split('/').at(-1),
    metadata: SERVER_METADATA,
    exists: () => data !== undefined,
    data: () => data,
    get: (field) => data?.[field],
  };
}

function readCollection({ firestore, path }) {
  const docs = Object.keys(firestore.documents)
    .filter((documentPath) => documentPath.slice(0, documentPath.lastIndexOf('/')) === path)
    .map((documentPath) => readDocument({ firestore, path: documentPath }));
  return { docs, metadata: SERVER_METADATA };
}

const ignoreConstraint = () => null;

/** Serves `firestore.documents`, keyed by path. A listener receives one snapshot. */
export const firestoreModule = {
  Timestamp,
  serverTimestamp: () => createTimestamp(Date.now()),
  doc: (...args) => ({ ...createReference(...args), read: readDocument }),
  collection: (...args) => ({ ...createReference(...args), read: readCollection }),
  query: (reference) => reference,
  where: ignoreConstraint,
  orderBy: ignoreConstraint,
  limit: ignoreConstraint,
  endAt: ignoreConstraint,
  documentId: ignoreConstraint,
  getDoc: async (reference) => readDocument(reference),
  getDocFromServer: async (reference) => readDocument(reference),
  getDocsFromServer: async (reference) => readCollection(reference),
  getCountFromServer: async (reference) => ({
    data: () => ({ count: readCollection(reference).docs.length }),
  }),
  async setDoc({ firestore, path }, data) {
    firestore.documents[path] = { ...firestore.documents[path], ...data };
  },
  onSnapshot(reference, ...args) {
    const listener = args.find((argument) => typeof argument === 'function');
    const timer = setTimeout(() => listener(reference.read(reference)));
    return () => clearTimeout(timer);
  },
};
