import type { Language } from '@free-goods/domain/accounts';
import { screenOf } from '@free-goods/domain/notifications';
import { MINUTE } from '../../infra/clock';
import { isAnyOf } from '../../infra/database';
import { enqueue, job } from '../../infra/outbox';
import { type Write, write } from '../../infra/services';
import { APP_NAME, textOf } from './content';
import { noticesFor } from './inbox';

/** A mail goes out this long after the first notice, with those that have been unread for the shorter time. */
const MAIL_DELAY = 5 * MINUTE;
const UNREAD_FOR = 2 * MINUTE;
const MAX_LINES = 20;

const wordings: Record<Language, { several: string; stop: string }> = {
  en: { several: 'Several things wait for you', stop: 'Stop these e-mails:' },
  it: { several: 'Ci sono novità per te', stop: 'Non ricevere più queste e-mail:' },
  de: { several: 'Es gibt Neuigkeiten für dich', stop: 'Diese E-Mails abbestellen:' },
};

/** A mail program would decode a name of the form `=?…?=` into anything. An invisible joiner breaks the form. */
function asHeaderText(text: string): string {
  return text.replaceAll('=?', '=\u2060?');
}

export async function scheduleMail(current: Write, userId: string): Promise<void> {
  if (current.settings.mail)
    await enqueue(current, mailDigest, { userId }, { userId, key: userId, runAt: current.now + MAIL_DELAY });
}

export const mailDigest = job<{ userId: string }>('mail what is unread', async (services, { userId }) => {
  const { db, clock, mailer, settings } = services;
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user?.wants_mail || !user.mail_key || !mailer) return;
  const unread = await noticesFor(db, userId)
    .where('stage', '=', 'new')
    .orderBy('notifications.created_at', 'desc')
    .execute();
  const due = unread.filter((notice) => notice.created_at <= clock.now() - UNREAD_FOR);
  const [latest] = due;
  if (latest) {
    const { several, stop } = wordings[user.language];
    const lines = due
      .slice(0, MAX_LINES)
      .map(
        (notice) =>
          `${textOf(notice, user.language)}\n${settings.publicUrl}/app/${screenOf(notice.kind, notice.ref_id)}`,
      );
    await mailer.send({
      to: user.email,
      subject: `${APP_NAME}: ${due.length === 1 ? asHeaderText(textOf(latest, user.language)) : several}`,
      text: [...lines, `${stop}\n${settings.publicUrl}/app/unsubscribe#token=${user.mail_key}`].join('\n\n'),
      headers: {
        'List-Unsubscribe': `<${settings.publicUrl}/auth/unsubscribe?token=${user.mail_key}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    });
  }
  await write(services, async (current) => {
    await current.db
      .updateTable('notifications')
      .set({ stage: 'mailed' })
      .where('user_id', '=', userId)
      .where('stage', '=', 'new')
      .where(
        isAnyOf(
          db,
          'id',
          due.map(({ id }) => id),
        ),
      )
      .execute();
    if (due.length < unread.length) await scheduleMail(current, userId);
  });
});
