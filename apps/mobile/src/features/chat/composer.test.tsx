import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ApiError, queryClient } from '../../api';
import { localAuthService } from '../session/testing/local-auth-service';
import { ChatContext } from './chat-service';
import { Composer } from './composer';
import { memoryChatService } from './testing/memory-chat-service';

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
queryClient.setDefaultOptions({ mutations: { gcTime: Number.POSITIVE_INFINITY } });

test('after a lost reply the text comes back, and sending it again adds nothing', async () => {
  const user = await localAuthService.signIn({ email: '', password: '' });
  const chat = memoryChatService(user.id, { id: 'thread', lastMessage: { seq: 1, text: '' } });
  const send = jest.fn(chat.send).mockImplementationOnce(async (...message) => {
    await chat.send(...message);
    throw new ApiError('UNREACHABLE');
  });
  render(
    <QueryClientProvider client={queryClient}>
      <ChatContext value={{ ...chat, send }}>
        <Composer threadId="thread" />
      </ChatContext>
    </QueryClientProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Pickup at 6pm?');
  fireEvent.press(screen.getByLabelText('Send'));
  await screen.findByText('Messages unavailable', {}, { timeout: 20_000 });
  expect(screen.getByDisplayValue('Pickup at 6pm?')).toBeTruthy();

  fireEvent.press(screen.getByLabelText('Send'));
  await waitFor(() => expect(send).toHaveBeenCalledTimes(2), { timeout: 20_000 });
  expect((await chat.listMessages('thread', { after: 1 })).items).toHaveLength(1);
});
