import type { SignInInput } from '@free-goods/domain/accounts';
import { invalidField } from '@free-goods/domain/api';
import { newSecret } from '../../infra/ids';
import { spend } from '../../infra/rate-limits';
import { type Services, type Write, write } from '../../infra/services';
import { claimAddress, withPassword } from './commands';
import { limits } from './limits';
import { redeemLink, revokeLinks } from './links';
import { requestLink } from './mails';
import { showOwnUser } from './views';

export async function resendConfirmation(current: Write, userId: string): Promise<string> {
  await spend(current, limits.linkMails, userId);
  await requestLink(current, userId, 'confirm');
  return userId;
}

export async function changeEmail(
  services: Services,
  userId: string,
  { email, password }: SignInInput,
  network: string,
): Promise<void> {
  const proof = { email: (await showOwnUser(services.db, userId)).email, password };
  const change = async (current: Write): Promise<void> => {
    const { db } = current;
    if (email === proof.email) return;
    await claimAddress(db, email);
    await db.updateTable('users').set({ email, mail_key: null }).where('id', '=', userId).execute();
    await revokeLinks(db, userId, ['reset', 'confirm']);
    await resendConfirmation(current, userId);
  };
  await withPassword(services, proof, network, change, invalidField('password', 'wrong_password'));
}

export function confirmEmail(services: Services, token: string): Promise<void> {
  return write(services, async (current) => {
    const { id } = await redeemLink(current, token, 'confirm');
    await current.db
      .updateTable('users')
      .set({ mail_key: newSecret() })
      .where('id', '=', id)
      .where('mail_key', 'is', null)
      .execute();
  });
}
