import { getEmulatorProjectUrl, TEST_PORTS } from '../../dev/emulatorSettings';
import declaration from '../../firestore.indexes.json';

interface Index {
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

function describeIndex(collectionGroup: string | undefined, { queryScope, fields }: Index) {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldTexts.join(', ')}`;
}

/** The emulator enforces no indexes, but it reports those that its queries would have needed. */
export async function listRequiredIndexes(projectId: string) {
  const projectUrl = getEmulatorProjectUrl(TEST_PORTS, projectId);
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage responded with status ${response.status}`);
  const { reports = [] }: { reports?: { index: Index & { name: string } }[] } =
    await response.json();
  return reports.map(({ index }) => describeIndex(index.name.split('/')[5], index));
}

export async function findUndeclaredIndexes(projectId: string) {
  const declaredIndexes = [
    ...declaration.indexes.map((index) => describeIndex(index.collectionGroup, index)),
    ...declaration.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, order }) =>
        describeIndex(collectionGroup, { queryScope, fields: [{ fieldPath, order }] }),
      ),
    ),
  ];
  return (await listRequiredIndexes(projectId)).filter(
    (description) => !description.startsWith('dev') && !declaredIndexes.includes(description),
  );
}
