import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function findBrowser() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return [process.env.CHROMIUM_PATH ?? '', ...onPath, MAC_CHROME].find(existsSync);
}

/** The machine's Chromium or Chrome. Where it has none, Debian's is installed. */
export function browserPath() {
  if (!findBrowser() && existsSync('/usr/bin/apt-get')) {
    const apt = `${process.getuid?.() === 0 ? '' : 'sudo '}apt-get`;
    execSync(`${apt} update && ${apt} install -y chromium`, { stdio: 'inherit' });
  }
  const path = findBrowser();
  if (!path) throw new Error('Install Chromium or Chrome, or name it in CHROMIUM_PATH.');
  return path;
}
