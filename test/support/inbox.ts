import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './waitUntil';

/** Collects mail. It implements the server's `Mailer` interface. */
export class Inbox {
  unreadMails = [];
  isUnavailable = false;

  async sendMail(mail) {
    if (this.isUnavailable) throw new Error('Mail server unavailable');
    this.unreadMails.push(mail);
  }

  async readMail(email) {
    const mail = await waitUntil(() => this.unreadMails.find(({ to }) => to === email));
    this.unreadMails.splice(this.unreadMails.indexOf(mail), 1);
    return mail;
  }

  async readCode(email) {
    return /^\d{8}$/m.exec((await this.readMail(email)).text)[0];
  }
}

/** A real SMTP server on loopback that delivers to an `Inbox`. */
export async function startSmtpServer() {
  const inbox = new Inbox();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then(({ from, subject, text }) =>
          inbox.sendMail({
            to: session.envelope.rcptTo[0].address,
            from: from.text,
            subject,
            text,
          }),
        )
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    inbox,
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    stopSmtpServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
