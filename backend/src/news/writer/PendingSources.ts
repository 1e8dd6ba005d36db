import { sourceSchema, sourceSetupSchema, type Source, type SourceSetup } from '@vrelo/core';
import type { Transaction } from 'firebase-admin/firestore';
import { readAll } from '../../db/readAll';
import { refs } from '../../db/refs';
import { MissingError } from '../stored';
import type { PendingPages } from './PendingPages';

/** Sources go through the writer because the front page lists them and ranks only their news. */
export class PendingSources {
  private readonly sources = new Map<string, Source>();
  private readonly setups = new Map<string, SourceSetup>();

  constructor(
    private readonly tx: Transaction,
    private readonly pages: PendingPages,
  ) {}

  /** As stored, without this transaction's changes. */
  async all(): Promise<Source[]> {
    const { docs } = await this.tx.get(refs.sources);
    return docs.map((snapshot) => sourceSchema.parse(snapshot.data()));
  }

  /** As stored, without this transaction's changes. */
  async setupsOf(ids: readonly string[]): Promise<SourceSetup[]> {
    const targets = ids.map((id) => refs.sourceSetups.doc(id));
    return (await readAll(this.tx, targets)).map((setup) => sourceSetupSchema.parse(setup.data()));
  }

  async find(ids: readonly string[]): Promise<Source[]> {
    const unread = ids.filter((id) => !this.sources.has(id)).map((id) => refs.sources.doc(id));
    const stored = await readAll(this.tx, unread);
    return [
      ...stored.map((snapshot) => sourceSchema.parse(snapshot.data())),
      ...ids.flatMap((id) => this.sources.get(id) ?? []),
    ];
  }

  put(fields: Source, setup?: SourceSetup): void {
    const source = sourceSchema.parse(fields);
    this.sources.set(source.id, source);
    this.pages.putSource(source);
    if (setup) this.setups.set(source.id, sourceSetupSchema.parse(setup));
  }

  async update(id: string, patch: Partial<Omit<Source, 'id'>>): Promise<void> {
    const [source] = await this.find([id]);
    if (!source) throw new MissingError('source', id);
    this.put({ ...source, ...patch });
  }

  write(): void {
    for (const [id, source] of this.sources) this.tx.set(refs.sources.doc(id), source);
    for (const [id, setup] of this.setups) this.tx.set(refs.sourceSetups.doc(id), setup);
  }
}
