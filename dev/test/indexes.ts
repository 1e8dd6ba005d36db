import { INDEXES } from '../../backend/scripts/doctor/indexes';
import { loopbackOrigin, PROJECT_ID } from '../stack/project';

function describeIndex({ collectionGroup, queryScope = 'COLLECTION', fields }) {
  const parts = fields
    .filter((field) => field.fieldPath !== '__name__')
    .map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${queryScope} ${collectionGroup} (${parts.join(', ')})`;
}

const declaredIndexes = new Set(INDEXES.map(describeIndex));

/** The emulator enforces no index, but it lists those that the queries run so far would need. */
export async function missingIndexes({ ports }, projectId = PROJECT_ID) {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `${loopbackOrigin(ports.firestore)}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator listed no indexes: ${await response.text()}`);
  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => describeIndex({ ...index, collectionGroup: index.name.split('/').at(-3) }))
    .filter((index) => !declaredIndexes.has(index));
}

export async function closeAfterIndexCheck(stack) {
  const missing = await missingIndexes(stack.address).finally(() => stack.close());
  if (missing.length === 0) return;
  process.exitCode = 1;
  throw new Error(`firestore.indexes.json lacks:\n${missing.join('\n')}`);
}
