import Constants from 'expo-constants';
import * as z from 'zod';

const publisherSchema = z.object({
  name: z.string(),
  email: z.string(),
  privacyUrl: z.string(),
  accountDeletionUrl: z.string(),
});

/** Who answers for this build of the app. */
export const publisher = publisherSchema.parse(Constants.expoConfig?.extra?.publisher);

/** What the stores require a news app with accounts to link to. */
export const PUBLISHER_LINKS = [
  { id: 'privacy', icon: 'shield-checkmark', url: publisher.privacyUrl, detail: undefined },
  { id: 'contact', icon: 'mail', url: `mailto:${publisher.email}`, detail: publisher.email },
  { id: 'deletion', icon: 'person-remove', url: publisher.accountDeletionUrl, detail: undefined },
] as const;
