import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {HOST} from './environment.mjs';
import {waitUntil} from './network.mjs';

/** Received emails, each `{recipient, subject, text}`. */
export class Inbox {
  emails = [];

  listEmails(recipient, subjectPattern) {
    return this.emails.filter(
      email => email.recipient === recipient && subjectPattern.test(email.subject),
    );
  }

  /** Waits for a matching email and removes it from the inbox. */
  async takeEmail(recipient, subjectPattern) {
    const email = await waitUntil(() => this.listEmails(recipient, subjectPattern)[0]);
    this.emails.splice(this.emails.indexOf(email), 1);
    return email;
  }

  discardEmails(recipient) {
    this.emails = this.emails.filter(email => email.recipient !== recipient);
  }

  async takeSignInCode(recipient) {
    const {text} = await this.takeEmail(recipient, /sign-in code/);
    return text.match(/^\d{6}$/m)[0];
  }
}

/** Delivers the mail that arrives on `port` to `inbox`. Resolves with the function that stops it. */
export async function startSmtpListener(port, inbox) {
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onData(stream, session, respond) {
      const recipient = session.envelope.rcptTo[0].address;
      simpleParser(stream, {skipTextToHtml: true}).then(({subject, text, html}) => {
        inbox.emails.push({recipient, subject, text, html});
        respond();
      }, respond);
    },
  });
  // A killed client resets its connection, which is not a fault of the listener.
  server.on('error', () => {});
  await new Promise(resolve => server.listen(port, HOST, resolve));
  return () => new Promise(resolve => server.close(resolve));
}
