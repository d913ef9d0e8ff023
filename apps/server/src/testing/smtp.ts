import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  /** The envelope's recipients, with commas between several. */
  to: string;
  from: string;
  subject: string;
  text: string;
  /** As sent, under names in lower case. */
  headers: Record<string, string>;
  links: string[];
}

/** A real mail server on loopback. It refuses, for good, any address that begins with `unknown`. */
export async function startSmtp(port = 0) {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown') ? new Error('No such mailbox') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', headerLines }) => {
        mails.push({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          from: envelope.mailFrom.address,
          subject,
          text,
          headers: Object.fromEntries(
            headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()]),
          ),
          links: text.match(/https?:\/\/\S+/g) ?? [],
        });
        done();
      }, done);
    },
  });
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
