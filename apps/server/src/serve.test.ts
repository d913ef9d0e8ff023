import { expect, test } from 'vitest';
import { readSettings } from './infra/settings';
import { greeting } from './serve';

test('the start names an address on the network, and warns of it, only where there is one', () => {
  const greet = (address) => greeting(readSettings({}), { address, family: 'IPv4', port: 3000 });
  expect(greet('127.0.0.1')).toBe('Free Goods Sharing is ready: http://localhost:3000/app/');
  expect(greet('192.0.2.7')).toContain('http://192.0.2.7:3000/app/ (unencrypted');
});
