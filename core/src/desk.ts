import * as z from 'zod';
import { languageSchema } from './account';
import { articleSchema } from './article';
import { EDITORS_FUNCTION, type Callable } from './callable';
import { listedArticleSchema } from './editorial';
import { countSchema, idSchema } from './fields';
import { instantSchema } from './time';
import { topicSchema } from './topic';

const deskEntrySchema = z.object({
  article: listedArticleSchema,
  /** When an editor last pushed a report of its event, within a day. */
  pushedAt: instantSchema.nullable(),
});
export type DeskEntry = z.infer<typeof deskEntrySchema>;

/** The terms of a story's importance. */
export const pointsSchema = z.object({
  breaking: countSchema,
  top: countSchema,
  sources: countSchema,
  freshness: countSchema,
});

/** Home as a reader of every source sees it, and the events that are gaining sources. */
const deskSchema = z.object({
  banner: deskEntrySchema.nullable(),
  topStories: z.array(deskEntrySchema.extend({ points: pointsSchema })),
  /** `gained` counts the sources that first reported it in the last hour. */
  rising: z.array(deskEntrySchema.extend({ gained: countSchema })),
  lastIngestionAt: instantSchema.nullable(),
});
export type Desk = z.infer<typeof deskSchema>;

export const readDeskContract = {
  name: 'readDesk',
  servedBy: EDITORS_FUNCTION,
  request: z.null(),
  response: deskSchema,
} satisfies Callable;

/** What may belong in `topic`: another topic, or the event of an article that has none. */
const suggestionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('merge'), id: idSchema, topic: topicSchema, other: topicSchema }),
  z.object({ kind: z.literal('join'), id: idSchema, topic: topicSchema, other: articleSchema }),
]);
export type Suggestion = z.infer<typeof suggestionSchema>;

/** The likeliest few of the links that ingestion was unsure of, and how many there are in all. */
export const listSuggestionsContract = {
  name: 'listSuggestions',
  servedBy: EDITORS_FUNCTION,
  request: z.null(),
  response: z.object({ suggestions: z.array(suggestionSchema), count: countSchema }),
} satisfies Callable;

export const answerSuggestionContract = {
  name: 'answerSuggestion',
  servedBy: EDITORS_FUNCTION,
  request: z.strictObject({
    kind: z.enum(['merge', 'join']),
    id: idSchema,
    topicId: idSchema,
    isAccepted: z.boolean(),
  }),
  response: z.null(),
} satisfies Callable;
export type SuggestionAnswer = z.infer<typeof answerSuggestionContract.request>;

/** The e-mail as it would go out now. Null when there are too few articles to send one. */
export const previewDigestContract = {
  name: 'previewDigest',
  servedBy: EDITORS_FUNCTION,
  request: z.strictObject({ language: languageSchema }),
  response: z.object({ subject: z.string(), html: z.string() }).nullable(),
} satisfies Callable;
