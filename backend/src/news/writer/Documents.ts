import { isEqual, isUndefined, omitBy, sumBy, uniq } from 'es-toolkit';
import {
  FieldPath,
  type CollectionReference,
  type DocumentData,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type * as z from 'zod';
import { parseDocument } from '../../db/badDocuments';
import { queriesFor, readAll } from '../../db/firestore';

/**
 * One collection as a transaction has read and changed it. Nothing is read twice, and writing waits
 * for the end, since Firestore allows no read after a write. A bad document counts as missing.
 */
export class Documents<T extends DocumentData> {
  /** By id. Undefined stands for a document that is missing, bad or deleted. */
  private readonly asRead = new Map<string, T | undefined>();
  private readonly changes = new Map<string, T | undefined>();
  private readonly askedFor = new Set<string>();
  /** What each bad document holds. */
  readonly bad = new Map<string, DocumentData>();

  constructor(
    private readonly tx: Transaction,
    private readonly collection: CollectionReference,
    private readonly schema: z.ZodType<T>,
  ) {}

  isKnown(id: string): boolean {
    return this.asRead.has(id) || this.changes.has(id);
  }

  get(id: string): T | undefined {
    return this.changes.has(id) ? this.changes.get(id) : this.asRead.get(id);
  }

  /** Among those that were read or put, the bad ones too. */
  exists(id: string): boolean {
    return this.get(id) !== undefined || this.bad.has(id);
  }

  /** Without this transaction's changes. */
  stored(id: string): T | undefined {
    return this.asRead.get(id);
  }

  /** All that were read or put so far. */
  known(): T[] {
    return this.getAll(uniq([...this.asRead.keys(), ...this.changes.keys()]));
  }

  /** In the order of their first change. */
  changedIds(): string[] {
    return [...this.changes]
      .filter(([id, value]) => this.bad.has(id) || !isEqual(value, this.asRead.get(id)))
      .map(([id]) => id);
  }

  async find(ids: readonly string[]): Promise<T[]> {
    const unread = uniq(ids).filter((id) => !this.isKnown(id));
    const targets = unread.map((id) => this.collection.doc(id));
    await this.remember(await readAll(this.tx, targets), unread);
    return this.getAll(ids);
  }

  /** By query, which costs one read for 30 absent ids where `find` costs one for each. */
  async absentAmong(ids: readonly string[]): Promise<string[]> {
    const unread = uniq(ids).filter((id) => !this.isKnown(id));
    await this.remember(await this.matching(FieldPath.documentId(), unread), unread);
    return ids.filter((id) => !this.exists(id));
  }

  /** Makes known every document whose `field` is one of `values`. */
  async load(field: string, values: readonly string[]): Promise<void> {
    const unasked = uniq(values).filter((value) => !this.askedFor.has(`${field} ${value}`));
    for (const value of unasked) this.askedFor.add(`${field} ${value}`);
    await this.remember(await this.matching(field, unasked));
  }

  /** Makes known what the query finds. */
  async run(query: Query): Promise<DocumentSnapshot[]> {
    const { docs } = await this.tx.get(query);
    await this.remember(docs);
    return docs;
  }

  /** A field that is undefined is left out. An id that was not read is taken to be new. */
  put(id: string, fields: T): T {
    const value = this.schema.parse(omitBy(fields, isUndefined));
    this.changes.set(id, value);
    return value;
  }

  delete(id: string): void {
    this.changes.set(id, undefined);
  }

  /** Writes the changes, each with the `stamp` fields, and says by how much the collection grew. */
  write(stamp: Partial<T> = {}): number {
    return sumBy(this.changedIds(), (id) => {
      const value = this.changes.get(id);
      if (value) this.tx.set(this.collection.doc(id), { ...value, ...stamp });
      else this.tx.delete(this.collection.doc(id));
      return Number(Boolean(value)) - Number(Boolean(this.asRead.get(id)) || this.bad.has(id));
    });
  }

  private getAll(ids: readonly string[]): T[] {
    return ids.map((id) => this.get(id)).filter((value) => value !== undefined);
  }

  private async matching(field: string | FieldPath, values: string[]) {
    const queries = queriesFor(this.collection, field, 'in', values);
    const answers = await Promise.all(queries.map((query) => this.tx.get(query)));
    return answers.flatMap(({ docs }) => docs);
  }

  private async remember(found: readonly DocumentSnapshot[], askedIds: readonly string[] = []) {
    for (const snapshot of found.filter(({ id }) => !this.asRead.has(id))) {
      const value = await parseDocument(snapshot, this.schema);
      this.asRead.set(snapshot.id, value);
      if (!value) this.bad.set(snapshot.id, snapshot.data() ?? {});
    }
    for (const id of askedIds) if (!this.asRead.has(id)) this.asRead.set(id, undefined);
  }
}
