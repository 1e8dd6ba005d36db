import { sourceSchema, sourceSetupSchema } from '@vrelo/core';
import { expect, it } from 'vitest';
import { CATALOGUE } from './catalogue';

it('lists valid portals, each once', () => {
  const entrySchema = sourceSchema
    .pick({ id: true, name: true, city: true, homeUrl: true })
    .and(sourceSetupSchema);
  expect(entrySchema.array().parse(CATALOGUE)).toEqual(CATALOGUE);
  expect(new Set(CATALOGUE.map(({ id }) => id)).size).toBe(CATALOGUE.length);
});
