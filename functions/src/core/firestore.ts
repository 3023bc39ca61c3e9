import {
  GrpcStatus,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

export type Collection<Document extends DocumentData> = CollectionReference<Document, Document>;

/** The one point at which stored data is given its type. */
export function getCollection<Document extends DocumentData>(
  parent: Pick<Firestore, 'collection'>,
  name: string,
): Collection<Document> {
  return parent.collection(name) as Collection<Document>;
}

export async function readDocument<Document>(
  reference: DocumentReference<Document>,
  transaction?: Transaction,
): Promise<Document | undefined> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

export async function readQuery<Document>(
  query: Query<Document>,
  transaction?: Transaction,
): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Reads the distinct `ids` in one request. Missing documents are absent from the result. */
export async function readDocumentsById<Document extends DocumentData>(
  collection: Collection<Document>,
  ids: Iterable<string>,
): Promise<Map<string, Document>> {
  const references = [...new Set(ids)].map((id) => collection.doc(id));
  if (references.length === 0) return new Map();
  const snapshots = await collection.firestore.getAll(...references);
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, snapshot.data() as Document]),
  );
}

export async function countDocuments(query: Query<unknown>): Promise<number> {
  const snapshot = await query.count().get();
  return snapshot.data().count;
}

export function hasGrpcStatus(error: unknown, status: keyof typeof GrpcStatus): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus[status];
}
