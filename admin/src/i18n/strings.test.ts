import { expect, it } from 'vitest';
import { placeholdersOf } from '../../../core/test/placeholders';
import * as subjects from './strings';

it.each(Object.entries(subjects))(
  'strings of %s take the same values in both languages',
  (_, both) => {
    expect(new Set(placeholdersOf(both.bs))).toEqual(new Set(placeholdersOf(both.en)));
  },
);
