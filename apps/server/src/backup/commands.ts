import { resolve } from 'node:path';
import type { Command } from 'commander';
import { SECOND } from '../infra/clock';
import { createLog } from '../infra/log';
import { readSettings } from '../infra/settings';
import type { Counts, Task } from './task';

const inWords = ({ rows, photos }: Counts): string => `${rows} rows and ${photos} photos`;

/** Shows progress on stderr, and turns Ctrl-C into an error, so that the task clears up. */
function taskInTerminal(): Task {
  const pause = process.stderr.isTTY ? SECOND : 10 * SECOND;
  let shownAt = Number.NEGATIVE_INFINITY;
  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => {
      isInterrupted = true;
    });
  return {
    settings: readSettings(process.env),
    log: createLog(process.stderr),
    report(stage, counts) {
      if (isInterrupted) throw new Error('Interrupted. Nothing was changed.');
      if (performance.now() - shownAt < pause) return;
      shownAt = performance.now();
      console.error(`${stage}: ${inWords(counts)} so far`);
    },
  };
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('write the database and the photos into one archive; the server may keep running')
    .action(async (file: string) => {
      const { backUp } = await import('./back-up');
      const result = await backUp(taskInTerminal(), resolve(file));
      console.log(`Saved ${inWords(result)} in ${resolve(file)}.`);
      if (result.lostPhotos === 0) return;
      console.error(
        `The photo store lacks ${result.lostPhotos} photos that are in use. Check DATA_DIR and S3_URL.`,
      );
      process.exitCode = 2;
    });
  program
    .command('restore <file>')
    .description('fill an empty database and the photo store from an archive, on either backend')
    .action(async (file: string) => {
      const { restore } = await import('./restore');
      const result = await restore(taskInTerminal(), resolve(file));
      console.log(`Restored ${inWords(result)}, as they were at ${result.createdAt}.`);
      console.log('Every sign-in has ended, and links sent by mail no longer work.');
      console.log('Accounts deleted since the backup have returned. Their owners need to delete them again.');
    });
}
