#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { addBackupCommands } from './backup/commands';
import { readSettings } from './infra/settings';
import { addUserCommands } from './user-commands';

if (existsSync('.env')) process.loadEnvFile();

const program = new Command('free-goods').description(
  'Free Goods Sharing. Settings come from the environment or a .env file.',
);

program
  .command('serve')
  .description('serve the API and the web app on one port; creates the database, or brings it up to date')
  .action(async () => (await import('./serve')).serve(readSettings(process.env)));

addBackupCommands(program);
addUserCommands(program);

await program.parseAsync().catch((error: Error) => program.error(error.message));
