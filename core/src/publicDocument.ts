import * as z from 'zod';

const FORMAT = 2;

const packedSchema = z.object({ format: z.literal(FORMAT), json: z.string() });
const contentSchema = z.record(z.string(), z.unknown());
const tableSchema = z.object({ fields: z.array(z.string()), rows: z.array(z.array(z.unknown())) });

type Item = Readonly<Record<string, unknown>>;

/** Stands in a row for a field that the item lacks, which JSON would turn into null. */
const ABSENT = {};
const isAbsent = (cell: unknown) => JSON.stringify(cell) === '{}';

function tableOf(items: readonly Item[]) {
  const fields = [...new Set(items.flatMap(Object.keys))].sort();
  const rowOf = (item: Item) => fields.map((it) => (item[it] === undefined ? ABSENT : item[it]));
  return { fields, rows: items.map(rowOf) };
}

function itemsOf({ fields, rows }: z.infer<typeof tableSchema>): Item[] {
  return rows.map((row) =>
    Object.fromEntries(
      fields.flatMap((it, index) => (isAbsent(row[index]) ? [] : [[it, row[index]]])),
    ),
  );
}

/**
 * The stored form of the front page and the change list: one JSON string, whose lists name their
 * fields once. Firestore's own maps take about four times the bytes to download.
 */
export function packPublic(content: Readonly<Record<string, number | readonly Item[]>>) {
  const entries = Object.entries(content).map(([key, value]) => [
    key,
    typeof value === 'number' ? value : tableOf(value),
  ]);
  return { format: FORMAT, json: JSON.stringify(Object.fromEntries(entries)) };
}

/** What `packPublic` was given, for a schema to parse. Throws if damaged or of another format. */
export function unpackPublic(stored: unknown): Record<string, unknown> {
  const content = contentSchema.parse(JSON.parse(packedSchema.parse(stored).json));
  return Object.fromEntries(
    Object.entries(content).map(([key, value]) => [
      key,
      typeof value === 'number' ? value : itemsOf(tableSchema.parse(value)),
    ]),
  );
}
