import type { Language } from '@free-goods/domain/accounts';
import { lockUser } from '../../infra/database';
import type { Mail } from '../../infra/mailer';
import { enqueue, type Job, job } from '../../infra/outbox';
import { type Write, write } from '../../infra/services';
import { makeLink, type Purpose } from './links';

// None names the user: whoever signs up with another's address must not get to write to them.
const wordings: Record<Purpose, Record<Language, (link: string) => Omit<Mail, 'to'>>> = {
  reset: {
    en: (link) => ({
      subject: 'Set a new password for Free Goods',
      text: `Open this link to set a new password. It works once, within an hour.\n\n${link}\n\nIf you did not ask for it, do nothing: your password stays as it is.`,
    }),
    it: (link) => ({
      subject: 'Scegli una nuova password per Free Goods',
      text: `Apri questo link per scegliere una nuova password. Vale una volta sola, entro un’ora.\n\n${link}\n\nSe non l’hai chiesto tu, non fare nulla: la password resta com’è.`,
    }),
    de: (link) => ({
      subject: 'Neues Passwort für Free Goods',
      text: `Öffne diesen Link, um ein neues Passwort zu wählen. Er gilt einmal und eine Stunde lang.\n\n${link}\n\nWenn du ihn nicht angefordert hast, musst du nichts tun: Dein Passwort bleibt, wie es ist.`,
    }),
  },
  confirm: {
    en: (link) => ({
      subject: 'Confirm your address for Free Goods',
      text: `Open this link within a week, and we can tell you by e-mail when something waits for you.\n\n${link}\n\nIf you have no account with us, do nothing.`,
    }),
    it: (link) => ({
      subject: 'Conferma il tuo indirizzo per Free Goods',
      text: `Apri questo link entro una settimana e potremo avvisarti per e-mail quando qualcosa ti aspetta.\n\n${link}\n\nSe non hai un account da noi, non fare nulla.`,
    }),
    de: (link) => ({
      subject: 'Bestätige deine Adresse für Free Goods',
      text: `Öffne diesen Link innerhalb einer Woche, dann sagen wir dir per E-Mail Bescheid, wenn etwas auf dich wartet.\n\n${link}\n\nWenn du kein Konto bei uns hast, musst du nichts tun.`,
    }),
  },
};

/** The link is made when the mail goes out, so it is never stored and its time starts then. */
const mailLink = job<{ userId: string; purpose: Purpose }>(
  'mail a link',
  async (services, { userId, purpose }) => {
    const mail = await write(services, async (current) => {
      const user = await lockUser(current.db, userId);
      return (
        user && {
          to: user.email,
          ...wordings[purpose][user.language](await makeLink(current, userId, purpose)),
        }
      );
    });
    if (mail) await services.mailer?.send(mail);
  },
);

export async function requestLink(current: Write, userId: string, purpose: Purpose): Promise<void> {
  if (current.settings.mail) await enqueue(current, mailLink, { userId, purpose }, { userId });
}

export const accountJobs: Job[] = [mailLink];
