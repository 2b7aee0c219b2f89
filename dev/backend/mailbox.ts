import { waitUntil } from './wait-until';

export type MailAttachment = {
  filename: string;
  generatedFileName: string;
  contentType: string;
};

/** A message as maildev's API returns it. */
export type Mail = {
  id: string;
  subject: string;
  from: { address: string; name?: string }[];
  to: { address: string }[];
  replyTo?: { address: string }[];
  text?: string;
  html?: string;
  attachments: MailAttachment[];
};

export type Mailbox = {
  /** The mail catcher's web interface. */
  url: string;
  listMail(recipient: string): Promise<Mail[]>;
  /** Resolves to the oldest matching message that no earlier call has returned. */
  waitForMail(recipient: string, subjectPattern?: RegExp): Promise<Mail>;
  /** Resolves to the six-digit code of the oldest message that no earlier call has returned. */
  waitForCode(recipient: string): Promise<string>;
  readAttachment(mail: Mail, attachment: MailAttachment): Promise<Buffer>;
};

export function createMailbox(url: string): Mailbox {
  const returnedMailIds = new Set<string>();

  async function fetchApi(path: string): Promise<Response> {
    const response = await fetch(`${url}/api${path}`);
    if (!response.ok) throw new Error(`GET ${path} to maildev returned status=${response.status}`);
    return response;
  }

  async function listMail(recipient: string): Promise<Mail[]> {
    const mails: Mail[] = await (await fetchApi('/email')).json();
    return mails.filter((mail) =>
      mail.to.some(({ address }) => address.toLowerCase() === recipient.toLowerCase()),
    );
  }

  async function waitForMatch(recipient: string, isMatch: (mail: Mail) => boolean): Promise<Mail> {
    const mail = await waitUntil(`a matching mail to ${recipient} arrives`, async () =>
      (await listMail(recipient)).find((mail) => !returnedMailIds.has(mail.id) && isMatch(mail)),
    );
    returnedMailIds.add(mail.id);
    return mail;
  }

  return {
    url,
    listMail,
    waitForMail: (recipient, subjectPattern) =>
      waitForMatch(recipient, (mail) => subjectPattern?.test(mail.subject) ?? true),
    waitForCode: async (recipient) =>
      extractCode(await waitForMatch(recipient, (mail) => extractCode(mail) !== '')),
    readAttachment: async (mail, attachment) => {
      const response = await fetchApi(
        `/email/${mail.id}/attachment/${attachment.generatedFileName}`,
      );
      return Buffer.from(await response.arrayBuffer());
    },
  };
}

function extractCode(mail: Mail): string {
  return mail.text?.match(/(?<!\S)\d{6}\b/)?.[0] ?? '';
}
