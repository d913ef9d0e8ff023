import { expect, onTestFinished, test } from 'vitest';
import { HOUR, MINUTE } from '../../infra/clock';
import { PASSWORD } from '../../testing/client';
import { startNeighbours } from '../../testing/notices';
import { startSmtp } from '../../testing/smtp';

/** The giver has confirmed their address and the taker has not. The gift is reserved. */
async function startWithMailDue() {
  const smtp = await startSmtp();
  onTestFinished(smtp.stop);
  const scene = await startNeighbours({
    SMTP_URL: smtp.url,
    MAIL_FROM: 'post@example.org',
    PUBLIC_URL: 'http://goods.example.org',
  });
  const { server, giver, taker, path, thread, pass } = scene;
  await pass(0);
  const [link] = smtp.mails.splice(0).find(({ to }) => to === giver.email).links;
  await server.nobody.post('/auth/email/confirm', { token: link.split('#token=')[1] });
  await taker.post(`${path}/reserve`);
  const write = (user = taker) => user.post(`${thread}/messages`, { text: 'I live at Via Nassa 7' });
  return { ...scene, mails: smtp.mails, write };
}

test('what is unread after five minutes goes in one mail, and only to a confirmed address', async () => {
  const { giver, id, mails, write, pass } = await startWithMailDue();
  await pass(MINUTE);
  await Promise.all([write(), write(), write(giver)]);
  await pass(4 * MINUTE - 1);
  expect(mails).toEqual([]);
  await pass(1);
  await pass(HOUR);
  expect(mails).toMatchObject([{ to: giver.email, subject: 'Free Goods: Ci sono novità per te' }]);
  const link = `http://goods.example.org/app/messages/gift-${id}`;
  expect(mails[0].text.split('\n\n').slice(0, -1)).toEqual([
    `Jonas ti ha scritto\n${link}`,
    `Jonas ha prenotato il tuo regalo\n${link}`,
  ]);
});

test('a late notice waits for the next mail, and unread messages are mailed once', async () => {
  const { giver, thread, mails, write, pass } = await startWithMailDue();
  await pass(4 * MINUTE);
  await write();
  await pass(MINUTE);
  await pass(5 * MINUTE);
  expect(mails.map(({ subject }) => subject)).toEqual([
    'Free Goods: Jonas ha prenotato il tuo regalo',
    'Free Goods: Jonas ti ha scritto',
  ]);
  await write();
  await pass(HOUR);
  expect(mails).toHaveLength(2);
  await giver.post(`${thread}/read`, { upTo: 99 });
  await write();
  await pass(HOUR);
  expect(mails).toHaveLength(3);
});

test('someone who only reads mail learns that a gift is reserved again', async () => {
  const { taker, path, mails, pass } = await startWithMailDue();
  for (const step of ['cancel', 'reserve']) {
    await pass(HOUR);
    await taker.post(`${path}/${step}`);
  }
  await pass(HOUR);
  expect(mails.map(({ subject }) => subject.split(' ')[4])).toEqual(['prenotato', 'annullato', 'prenotato']);
});

test.each([
  ['it is read', ({ giver }) => giver.post('/notifications/read')],
  ['the switch is off', ({ giver }) => giver.patch('/me', { notifyByMail: false })],
  ['its sender is blocked', ({ giver, taker }) => giver.put(`/blocks/${taker.id}`)],
  [
    'the address changes',
    ({ giver }) => giver.post('/me/email', { email: 'new@example.org', password: PASSWORD }),
  ],
])('a waiting notice is not mailed once %s', async (_, change) => {
  const scene = await startWithMailDue();
  expect((await change(scene)).status).toBe(200);
  await scene.pass(HOUR);
  expect(scene.mails.filter(({ subject }) => subject.startsWith('Free Goods:'))).toEqual([]);
});

test.each([URLSearchParams, FormData])(
  'one click unsubscribes, and opening the link does not (%#)',
  async (Form) => {
    const { server, giver, mails, write, pass } = await startWithMailDue();
    await pass(HOUR);
    const { headers } = mails[0];
    expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
    const link = server.url + /^<http:\/\/goods\.example\.org(\S+)>$/.exec(headers['list-unsubscribe'])[1];
    const body = new Form();
    body.append('List-Unsubscribe', 'One-Click');
    const opened = await fetch(link, { redirect: 'manual' });
    expect(`http://goods.example.org${opened.headers.get('location')}`).toBe(mails[0].links.at(-1));
    expect((await fetch(`${link}x`, { method: 'POST', body })).status).toBe(400);
    expect((await giver.get('/me')).body.notifyByMail).toBe(true);
    expect((await fetch(link, { method: 'POST', body, redirect: 'manual' })).status).toBe(200);
    await write();
    await pass(HOUR);
    expect([mails.length, (await giver.get('/me')).body.notifyByMail]).toEqual([1, false]);
  },
);

test.each(['=?utf-8?q?=0D=0ABcc:_a@b.c?=', '<b>$&</b>: {time}', 'A\r\nBcc: a@example.org'])(
  'the display name %j stays text in the subject',
  async (displayName) => {
    const { server, giver, taker, mails, pass } = await startWithMailDue();
    await server.services.db
      .updateTable('users')
      .set({ display_name: displayName })
      .where('id', '=', taker.id)
      .execute();
    await pass(HOUR);
    const subject = `Free Goods: ${displayName.replace('\r\n', ' ')} ha prenotato il tuo regalo`;
    expect(mails.map((mail) => [mail.to, mail.subject.replaceAll('\u2060', '')])).toEqual([
      [giver.email, subject],
    ]);
    expect(mails[0].headers.bcc).toBeUndefined();
  },
);
