import { sourceSchema, sourceSetupSchema, type Source, type SourceSetup } from '@vrelo/core';
import { sortBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { refs } from '../../db/refs';
import { MissingError } from '../stored';
import { Documents } from './Documents';

/** Sources go through the writer because the front page lists them and ranks only their news. */
export class Sources {
  private readonly sources: Documents<Source>;
  private readonly setups: Documents<SourceSetup>;
  private hasReadAll = false;

  constructor(tx: Transaction) {
    this.sources = new Documents(tx, refs.sources, sourceSchema);
    this.setups = new Documents(tx, refs.sourceSetups, sourceSetupSchema);
  }

  async all(): Promise<Source[]> {
    if (!this.hasReadAll) await this.sources.run(refs.sources);
    this.hasReadAll = true;
    return this.sources.known();
  }

  find(ids: readonly string[]): Promise<Source[]> {
    return this.sources.find(ids);
  }

  setupsOf(ids: readonly string[]): Promise<SourceSetup[]> {
    return this.setups.find(ids);
  }

  put(source: Source, setup?: SourceSetup): void {
    this.sources.put(source.id, source);
    if (setup) this.setups.put(source.id, setup);
  }

  async update(id: string, patch: Partial<Omit<Source, 'id'>>): Promise<void> {
    const [source] = await this.find([id]);
    if (!source) throw new MissingError('source', id);
    this.put({ ...source, ...patch });
  }

  /** The stored front page's list saves reading them all. */
  async enabled(listed: readonly Source[] | undefined): Promise<Source[]> {
    const sources =
      listed && !this.hasReadAll
        ? [...listed.filter(({ id }) => !this.sources.isKnown(id)), ...this.sources.known()]
        : await this.all();
    return sortBy(
      sources.filter(({ enabled }) => enabled),
      ['id'],
    );
  }

  write(): void {
    this.sources.write();
    this.setups.write();
  }
}
