import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Rejects when it should be tried again, or with `Undeliverable` when that is useless. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

export class Undeliverable extends Error {}

const SMTP_TIMEOUT_MS = 15_000;
export const SMTP_CONNECTIONS = 10;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text, html });
      } catch (error) {
        const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
        // A refused sign-in or sender is the operator's to mend, so only a refused recipient is final.
        if (command === 'RCPT TO' && responseCode >= 500) throw new Undeliverable(`SMTP ${responseCode}`);
        throw error;
      }
    },
    close: () => transport.close(),
  };
}

/** The sandbox's mail. */
export function terminalMailer(print: (text: string) => void): Mailer {
  return {
    send({ to, subject, text }) {
      print(`\n── Mail to ${to}: ${subject}\n${text}\n──`);
      return Promise.resolve();
    },
    close() {},
  };
}

/** Scripted mode's mail. */
export class MemoryMailer implements Mailer {
  readonly #sent: Mail[] = [];

  send(mail: Mail): Promise<void> {
    this.#sent.push(mail);
    return Promise.resolve();
  }

  /** Oldest first. */
  messagesTo(address: string): Mail[] {
    return this.#sent.filter((mail) => mail.to === address.toLowerCase());
  }

  close(): void {}
}
