import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerUrls } from './server';

const MAIL_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 25;

interface Mail {
  subject: string;
  text: string;
  code: string | undefined;
  /** The sign-in link, whose fragment holds `linkToken`. */
  linkUrl: string | undefined;
  linkToken: string | undefined;
}

interface CaughtMail {
  id: string;
  subject: string;
  text: string;
}

function parseMail({ subject, text }: CaughtMail): Mail {
  const link = /\S+#token=(\S+)/.exec(text);
  const code = /^\s*(\d{6})\s*$/m.exec(text)?.[1];
  return { subject, text, code, linkUrl: link?.[0], linkToken: link?.[1] };
}

/** Waits for a mail to `recipient`, and removes the oldest one from the inbox. */
export async function takeMail({ inboxUrl }: ServerUrls, recipient: string): Promise<Mail> {
  const query = new URLSearchParams({ 'headers.to': recipient });
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`${inboxUrl}/email?${query}`);
    const [mail] = (await response.json()) as CaughtMail[];
    if (mail) {
      await fetch(`${inboxUrl}/email/${mail.id}`, { method: 'DELETE' });
      return parseMail(mail);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No mail to ${recipient} arrived within ${MAIL_TIMEOUT_MS} ms.`);
}
