import {
  FieldValue,
  getFirestore,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

/** A field whose name ends in `At` is epoch milliseconds in code and a timestamp in storage. */
function encodeField(name: string, value: unknown): unknown {
  if (name.endsWith('At') && typeof value === 'number') return new Date(value);
  return value?.constructor === Object ? encodeDocument(value) : value;
}

/** Omits `undefined` fields, which Firestore refuses. */
function encodeDocument(document: object): DocumentData {
  const definedFields = Object.entries(document).filter(([, value]) => value !== undefined);
  return Object.fromEntries(definedFields.map(([name, value]) => [name, encodeField(name, value)]));
}

/** A collection whose documents are validated by `schema` when read. */
export function getCollection<Model extends object>(
  path: string,
  schema: z.ZodType<Model>,
): CollectionReference<Model> {
  return getFirestore()
    .collection(path)
    .withConverter<Model>({
      toFirestore: (document: object) => encodeDocument(document),
      fromFirestore: (snapshot) => schema.parse({ ...snapshot.data(), id: snapshot.id }),
    });
}

export function runTransaction<Result>(
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(operation);
}

export async function readDocument<Model>(
  reference: DocumentReference<Model>,
  transaction?: Transaction,
): Promise<Model | undefined> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

/** Reads two documents in one request. */
export async function readDocumentPair<First, Second>(
  references: [DocumentReference<First>, DocumentReference<Second>],
  transaction?: Transaction,
): Promise<[First | undefined, Second | undefined]> {
  const reader = transaction ?? getFirestore();
  const snapshots = await reader.getAll(...(references as DocumentReference[]));
  return snapshots.map((snapshot) => snapshot.data()) as [First | undefined, Second | undefined];
}

export async function readDocuments<Model>(
  query: Query<Model>,
  transaction?: Transaction,
): Promise<Model[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** New values by field name or dotted path. `undefined` deletes the field. */
export type Changes<Model> = { [Name in keyof Model]?: Model[Name] | FieldValue } & {
  [path: `${string}.${string}`]: unknown;
};

export function updateDocument<Model>(
  transaction: Transaction,
  reference: DocumentReference<Model>,
  changes: NoInfer<Changes<Model>>,
): void {
  const fields = Object.entries(changes).map(([name, value]) => [
    name,
    value === undefined ? FieldValue.delete() : encodeField(name, value),
  ]);
  transaction.update(reference, Object.fromEntries(fields));
}
