import { screen } from '@testing-library/react-native';
import { open, press, resetPhone, type } from './testing/phone';
import { startServer } from './testing/server';

let [server] = [];
beforeAll(async () => {
  server = await startServer();
});
afterAll(async () => {
  await resetPhone(server.url);
  await server.stop();
});

test('a build without a server asks for one, and Welcome then checks its fields in each language', async () => {
  await open('welcome');
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
  await type('Server address', server.url);
  await press('Connect');
  await press('Sign in');
  expect(await screen.findAllByText('Fill in this field')).toHaveLength(2);
  await press('Deutsch', 'radio');
  expect(await screen.findAllByText('Füll dieses Feld aus')).toHaveLength(2);
});
