import * as z from 'zod';
import { languageSchema } from './account';
import { EDITORS_FUNCTION, type Callable } from './callable';
import { countSchema, idSchema, rawText } from './fields';
import { TITLE_MAX_LENGTH } from './limits';
import { DAY, instantSchema, MINUTE } from './time';

/** Any headline fits, so the editor can always start from it. */
export const PUSH_TEXT_MAX_LENGTH = TITLE_MAX_LENGTH;
/** A device remembers an article for this long, so an older one could reach it twice. */
export const PUSHABLE_AGE = 3 * DAY;
/** The most follows, and the most hidden sources, that a device's record holds. */
export const DEVICE_LIST_LIMIT = 500;

/** A send pauses after four minutes, and the sweep carries on with it. */
export const PUSH_DEADLINE = 5 * MINUTE;

const deviceListSchema = z.array(idSchema).max(DEVICE_LIST_LIMIT);

export const pushContentSchema = z.object({
  articleId: idSchema,
  title: z.string(),
  body: z.string(),
});
export type PushContent = z.infer<typeof pushContentSchema>;

export const deviceSettingsSchema = z.object({
  token: z.string().min(1).max(1000),
  /** One that the server does not know counts as Sarajevo's. */
  timezone: z.string().max(64),
  language: languageSchema,
  pushBreaking: z.boolean(),
  pushTopics: z.boolean(),
  topicIds: deviceListSchema,
  hiddenSourceIds: deviceListSchema,
  /** The signed-in account, whose follows the device takes while the app is closed. */
  userId: z.string().max(128).nullable().default(null),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

/** 32 random bytes, known only to one installation. */
export const deviceSecretSchema = z.hex().length(64);

export const registerDeviceContract = {
  name: 'registerDevice',
  request: z.object({
    secret: deviceSecretSchema,
    /** Null withdraws the token. */
    settings: deviceSettingsSchema.nullable(),
  }),
  response: z.null(),
} satisfies Callable;

/** Devices that want such pushes but did not get this one. Each counts under one reason. */
export const heldBackSchema = z.object({
  alreadySent: countSchema,
  hiddenSource: countSchema,
  dailyCap: countSchema,
  quietHours: countSchema,
  /** The transport never answered for an earlier push of the article, so they may have it. */
  unconfirmed: countSchema.default(0),
});
export type HeldBack = z.infer<typeof heldBackSchema>;
export const HELD_BACK_REASONS = heldBackSchema.keyof().options;

export const pushRecordSchema = z.object({
  id: idSchema,
  articleId: idSchema,
  /** `breaking` is any editor's push, with or without the article's flag. */
  kind: z.enum(['breaking', 'topic']),
  /** What the editor wrote, or the topic's title. */
  text: z.string(),
  sentAt: instantSchema,
  /** A sweep finishes a send that was interrupted, or stops it if its article is gone or stale. */
  status: z.enum(['sending', 'sent', 'stopped']),
  /** While `sending`: no function is at work on it until the next sweep. */
  isPaused: z.boolean().default(false),
  /** For an editor's push, the devices that wanted such pushes when it began. */
  audience: countSchema.default(0),
  /** It also goes to the devices that would be held back as `unconfirmed`. */
  includesUnconfirmed: z.boolean().default(false),
  /** Devices whose push the transport accepted. */
  recipients: countSchema,
  /** Devices whose push it refused. */
  failed: countSchema,
  /** Devices for which it has not answered. */
  unconfirmed: countSchema.default(0),
  heldBack: heldBackSchema,
});
export type PushRecord = z.infer<typeof pushRecordSchema>;

/** A push that would reach nobody is refused with the reason that holds back the most devices. */
export type PushRefusal =
  | 'noChannel'
  | 'missingArticle'
  | 'sourceDisabled'
  | 'articleTooOld'
  | 'noDevices'
  | keyof HeldBack;

export const previewPushContract = {
  name: 'previewPush',
  servedBy: EDITORS_FUNCTION,
  deadline: 2 * MINUTE,
  request: z.object({ articleId: idSchema, asBreaking: z.boolean().optional() }),
  response: z.object({
    hasChannel: z.boolean(),
    recipients: countSchema,
    heldBack: heldBackSchema,
  }),
} satisfies Callable;
export type PushPreview = z.infer<typeof previewPushContract.response>;

export const pushTextSchema = rawText(PUSH_TEXT_MAX_LENGTH).trim().min(1).max(PUSH_TEXT_MAX_LENGTH);

export const sendPushContract = {
  name: 'sendPush',
  deadline: PUSH_DEADLINE,
  request: z.object({
    articleId: idSchema,
    text: pushTextSchema,
    includesUnconfirmed: z.boolean().optional(),
  }),
  response: pushRecordSchema,
} satisfies Callable;
export type PushOrder = z.infer<typeof sendPushContract.request>;

export const pushReachContract = {
  name: 'pushReach',
  servedBy: EDITORS_FUNCTION,
  request: z.null(),
  /** `devices` are those that want editors' pushes. */
  response: z.object({ hasChannel: z.boolean(), devices: countSchema }),
} satisfies Callable;
