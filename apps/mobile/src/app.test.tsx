import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from './app';

const patiently = { timeout: 20_000 };

test('the app starts on Welcome, which checks its fields and switches language', async () => {
  render(<App />);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }, patiently));
  expect(await screen.findAllByText('Fill in this field', {}, patiently)).toHaveLength(2);
  fireEvent.press(screen.getByLabelText('Deutsch'));
  expect(await screen.findAllByText('Füll dieses Feld aus', {}, patiently)).toHaveLength(2);
});
