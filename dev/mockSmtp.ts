import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './environment';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

export interface Inbox {
  smtpPort: number;
  /** Newest first. */
  mails: ReceivedMail[];
  /** Throws when `recipient` has no mail. */
  getLatestMail(recipient: string): ReceivedMail;
  stop(): Promise<void>;
}

export function findSignInCode(mail: ReceivedMail): string | undefined {
  return mail.text.match(/^\s*(\d{6})\s*$/m)?.[1];
}

/** Starts an SMTP server that keeps every mail in memory and delivers none. */
export async function startMockSmtp(
  onMail?: (mail: ReceivedMail) => void,
): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(parsed => {
        const mail = {
          recipient: session.envelope.rcptTo[0].address,
          subject: parsed.subject ?? '',
          text: parsed.text ?? '',
          html: parsed.html || '',
          receivedAt: new Date(),
        };
        mails.unshift(mail);
        onMail?.(mail);
        acknowledge();
      }, acknowledge);
    },
  });
  server.on('error', error =>
    console.error('Mock SMTP connection failed:', error.message),
  );
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    smtpPort: (listener.address() as AddressInfo).port,
    mails,
    getLatestMail(recipient) {
      const mail = mails.find(candidate => candidate.recipient === recipient);
      if (!mail) {
        throw new Error(`The inbox has no mail for recipient ${recipient}.`);
      }
      return mail;
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
