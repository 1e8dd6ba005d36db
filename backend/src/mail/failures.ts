import * as z from 'zod';

export type MailFault =
  /** The recipient's mailbox does not exist. */
  | 'mailbox'
  /** The recipient's mailbox is full, or cannot be reached for now. */
  | 'mailboxBusy'
  | 'throttled'
  | 'login'
  /** The server took the whole message and then said nothing, so it probably delivers it. */
  | 'unanswered'
  /** The server took the whole message and then hung up, so it may deliver it. */
  | 'interrupted'
  /** Anything else, such as a refused sender or a server that is down: the operator's to mend. */
  | 'server';

const smtpErrorSchema = z.object({
  code: z.string(),
  command: z.string().optional(),
  responseCode: z.int().optional(),
  response: z.string().default(''),
});
type SmtpError = z.infer<typeof smtpErrorSchema>;

/** Its message is codes such as "EENVELOPE 550", since a server's own words quote the address. */
export class MailError extends Error {
  readonly fault: MailFault;

  constructor(error: unknown, { wasHandedOver }: { wasHandedOver: boolean }) {
    const smtp = smtpErrorSchema.catch({ code: 'UNKNOWN', response: '' }).parse(error);
    super([smtp.code, smtp.responseCode, statusOf(smtp)].filter(Boolean).join(' '));
    this.fault = faultOf(smtp, wasHandedOver);
  }
}

/** Null for an error that did not come from sending. */
export const mailFaultOf = (error: unknown) => (error instanceof MailError ? error.fault : null);

/** The enhanced status of RFC 3463, such as "5.7.1". */
const statusOf = ({ response }: SmtpError) => /^\d{3}[ -]#?([45]\.\d+\.\d+)/.exec(response)?.[1];

function faultOf(error: SmtpError, wasHandedOver: boolean): MailFault {
  const { code, command, responseCode } = error;
  if (code === 'EAUTH') return 'login';
  if (responseCode === undefined) {
    if (!wasHandedOver) return 'server';
    return code === 'ETIMEDOUT' ? 'unanswered' : 'interrupted';
  }
  if (command === 'RCPT TO' && blamesMailbox(error)) {
    return responseCode < 500 || responseCode === 552 ? 'mailboxBusy' : 'mailbox';
  }
  return responseCode < 500 ? 'throttled' : 'server';
}

const MAILBOX_REPLIES = [450, 451, 452, 501, 550, 551, 552, 553, 556];
/** Subjects 3 and 7 are the mail system and its policy. 1.7 and 1.8 are the sender's address. */
const OPERATOR_STATUS = /^5\.(3\.|7\.|4\.5$)|^.\.1\.[78]$/;
const OPERATOR_WORDS = /sender|relay(?! recipient)|authenticat|spam|blocked|\brate\b|too many/i;

/** Many servers put off every refusal until the recipient is named, also that of the sender. */
function blamesMailbox(error: SmtpError): boolean {
  const words = error.response.split(' ').filter((word) => !word.includes('@'));
  return (
    MAILBOX_REPLIES.includes(error.responseCode ?? 0) &&
    !OPERATOR_STATUS.test(statusOf(error) ?? '') &&
    !OPERATOR_WORDS.test(words.join(' '))
  );
}
