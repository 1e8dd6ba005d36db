import * as z from 'zod';
import declared from '../../../firestore.indexes.json' with { type: 'json' };

const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(
    z.object({
      fieldPath: z.string(),
      order: z.string().optional(),
      arrayConfig: z.string().optional(),
    }),
  ),
});
export type Index = z.infer<typeof indexSchema>;

const singleFieldIndexes = declared.fieldOverrides.flatMap(
  ({ collectionGroup, fieldPath, indexes }) =>
    indexes.map((index: object) => ({
      ...index,
      collectionGroup,
      fields: [{ ...index, fieldPath }],
    })),
);

/** All that firestore.indexes.json declares, in one shape. */
export const INDEXES = z.array(indexSchema).parse([...declared.indexes, ...singleFieldIndexes]);
