import {
  changeListSchema,
  frontPageSchema,
  packPublic,
  pickBreaking,
  SECOND,
  unpackPublic,
  type Change,
  type ChangeList,
  type FrontPage,
} from '@vrelo/core';
import { attempt, isEqual, takeRightWhile } from 'es-toolkit';
import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { fingerprintOf } from '../../db/fingerprint';
import { refs } from '../../db/refs';
import type { Manifest } from '../shards/manifest';

/** A launch downloads both, and a reader who has missed more changes than fit reloads. */
export const FRONT_PAGE_BYTES = 40_000;
const CHANGE_LIST_BYTES = 14_000;

export type Announcement = Omit<Change, 'number'>;

/** What one item of a public document's list takes in Firestore's answer, which escapes it again. */
export const bytesOf = (item: object) =>
  Buffer.byteLength(JSON.stringify(JSON.stringify(Object.values(item))));

/** Null if it is missing, damaged or of another format. */
export const parsePublic = <T>(stored: unknown, schema: z.ZodType<T>) =>
  attempt(() => schema.parse(unpackPublic(stored)))[1];

const versionOf = ({ json, revision }: DocumentData = {}) => fingerprintOf(`${revision} ${json}`);

/** The front page and the change list in one write. Each is null unless it is the manifest's version. */
export class PublicDocuments {
  private constructor(
    private readonly tx: Transaction,
    readonly page: FrontPage | null,
    private readonly list: ChangeList | null,
    /** The number of the last change that any reader can have seen. */
    private readonly latestChange: number,
  ) {}

  static async read(tx: Transaction, manifest: Manifest, now: number): Promise<PublicDocuments> {
    const stored = await tx.getAll(refs.frontPage, refs.changeList);
    const [storedPage, storedList] = stored.map((snapshot) => snapshot.data());
    const page = parsePublic(storedPage, frontPageSchema);
    const list = parsePublic(storedList, changeListSchema);
    const goodPage = versionOf(storedPage) === manifest.frontPageVersion ? page : null;
    const goodList = versionOf(storedList) === manifest.changeListVersion ? list : null;
    // The clock outruns any count of changes, and the gap that it leaves makes readers reload.
    const afterLoss = Math.max(Math.floor(now / SECOND), (page ?? list)?.latestChange ?? 0) + 1;
    const latestChange = goodList?.latestChange ?? (manifest.articleCount > 0 ? afterLoss : 0);
    return new PublicDocuments(tx, goodPage, goodList, latestChange);
  }

  /** Writes what has changed, and returns the versions for the manifest. */
  write(
    content: Pick<FrontPage, 'sources' | 'candidates'>,
    news: readonly Announcement[],
    now: number,
  ): Pick<Manifest, 'frontPageVersion' | 'changeListVersion'> {
    // A long run's clock can be behind that of an edit which it overlapped.
    const after = (earlier = 0) => Math.max(now, earlier + 1);
    const latestChange = this.latestChange + news.length;
    const builtAt =
      this.page && isEqual(this.page, { ...this.page, ...content })
        ? this.page.builtAt
        : after(this.page?.builtAt ?? this.list?.frontPageBuiltAt);
    const page = { builtAt, latestChange, ...content };

    const isUrgent = !this.page || !isEqual(urgentPartOf(page, now), urgentPartOf(this.page, now));
    const numbered = news.map((it, index) => ({ ...it, number: this.latestChange + index + 1 }));
    let room = CHANGE_LIST_BYTES;
    const list = {
      revision: this.list?.revision ?? 0,
      latestChange,
      frontPageBuiltAt: builtAt,
      frontPageUrgentAt: isUrgent ? builtAt : (this.list?.frontPageUrgentAt ?? builtAt),
      changes: takeRightWhile(
        [...(this.list?.changes ?? []), ...numbered],
        (change) => (room -= bytesOf(change)) >= 0,
      ),
    };
    const revision = isEqual(list, this.list) ? list.revision : after(list.revision);

    const packedPage = packPublic(page);
    const packedList = { ...packPublic({ ...list, revision }), revision };
    if (!isEqual(page, this.page)) this.tx.set(refs.frontPage, packedPage);
    if (revision !== list.revision) this.tx.set(refs.changeList, packedList);
    return { frontPageVersion: versionOf(packedPage), changeListVersion: versionOf(packedList) };
  }
}

/** What a reader should get without asking, at the cost of downloading the page. */
function urgentPartOf({ sources, candidates }: FrontPage, now: number) {
  return { sources, breaking: pickBreaking(candidates, now).map(({ id, title }) => [id, title]) };
}
