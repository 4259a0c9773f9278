export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

/** `refused` is permanent for this message; `unavailable` may succeed on a retry. */
type MailResult = 'sent' | 'refused' | 'unavailable';

export interface Mailer {
  /** Resolves to `sent` once the mail server has accepted the message. Never rejects. */
  sendMail: (to: string, content: MailContent) => Promise<MailResult>;
  close: () => void;
}

/** The longest that `sendMail` takes. */
export const MAIL_TIMEOUT_MS = 20_000;
