import config from '../playwright.config';

export default { ...config, testDir: '.', testMatch: 'screenshots.ts', timeout: 600_000 };
