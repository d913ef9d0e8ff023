import { emailAddress, type Role, roles } from '@free-goods/domain/accounts';
import { Argument, type Command } from 'commander';
import { makeLink } from './features/accounts';
import { systemClock } from './infra/clock';
import { type Db, openDatabase } from './infra/database';
import { createLog } from './infra/log';
import { readSettings, type Settings } from './infra/settings';

async function withUser(
  email: string,
  task: (db: Db, userId: string, settings: Settings) => Promise<string>,
): Promise<void> {
  const settings = readSettings(process.env);
  const db = await openDatabase(settings, createLog(process.stderr));
  try {
    const { id } = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', emailAddress.safeParse(email).data ?? '')
      .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}.`));
    console.log(await task(db, id, settings));
  } finally {
    await db.destroy();
  }
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description("do an operator's task for one account");
  user
    .command('reset-link <email>')
    .description('print a link with which the user can set a new password, once, within an hour')
    .action((email: string) =>
      withUser(email, (db, userId, settings) =>
        makeLink({ db, settings, now: systemClock.now() }, userId, 'reset'),
      ),
    );
  user
    .command('role <email>')
    .addArgument(new Argument('<role>').choices(roles))
    .description('make the user a moderator, or a member again')
    .action((email: string, role: Role) =>
      withUser(email, async (db, userId) => {
        await db.updateTable('users').set({ role }).where('id', '=', userId).execute();
        return `${email} is now a ${role}.`;
      }),
    );
}
