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
  syscall: z.string().optional(),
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

/** After a 421, the next message can meet the connection as it closes. */
const hungUp = ({ code, syscall }: SmtpError) =>
  code === 'ECONNECTION' || syscall === 'read' || syscall === 'write';

function faultOf(error: SmtpError, wasHandedOver: boolean): MailFault {
  const { code, command, responseCode } = error;
  if (code === 'EAUTH') return 'login';
  if (responseCode === undefined) {
    if (!wasHandedOver) return hungUp(error) ? 'throttled' : 'server';
    return code === 'ETIMEDOUT' ? 'unanswered' : 'interrupted';
  }
  if (command === 'RCPT TO' && blamesMailbox(error)) {
    const isFull = responseCode === 552 || statusOf(error) === '5.2.2';
    return responseCode < 500 || isFull ? 'mailboxBusy' : 'mailbox';
  }
  return responseCode < 500 ? 'throttled' : 'server';
}

const MAILBOX_STATUS = /^.\.(1\.([1-6]|10)|2\.[12])$/;
const MAILBOX_WORDS =
  /user|mailbox|recipient|(?<!from |ip )address|no such|unknown|not (exist|found)/i;
const BUSY_MAILBOX_REPLIES = [450, 451, 452];
/** Subjects 3 and 7 are the mail system and its policy. 1.7 and 1.8 are the sender's address. */
const OPERATOR_STATUS = /^5\.(3\.|7\.|4\.5$)|^4\.3\.[12]$|^.\.1\.[78]$/;
const OPERATOR_WORDS = /sender|relay(?! recipient)|authenticat|spam|blocked|\brate\b|too many/i;

/**
 * Many servers put off every refusal until the recipient is named, also that of the sender. So a
 * final refusal counts against the mailbox only if it says so.
 */
function blamesMailbox(error: SmtpError): boolean {
  const { response, responseCode = 0 } = error;
  const status = statusOf(error) ?? '';
  const words = response
    .split(' ')
    .filter((word) => !word.includes('@'))
    .join(' ');
  if (MAILBOX_STATUS.test(status)) return !/sender/i.test(words);
  if (OPERATOR_STATUS.test(status) || OPERATOR_WORDS.test(words)) return false;
  return responseCode < 500
    ? BUSY_MAILBOX_REPLIES.includes(responseCode)
    : MAILBOX_WORDS.test(words);
}
