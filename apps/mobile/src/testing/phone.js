// The whole app with real HTTP and a real socket. Only what native code does is stood in for.
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { runInAction } from 'mobx';
import { AppState, Linking } from 'react-native';
import NodeSocket from 'ws';
import { queryClient } from '../api';
import { App } from '../app';
import { session } from '../features/session';
import { setLanguage } from '../i18n';
import { node, PASSWORD } from './server';

jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: async (name, value) => void items.set(name, value),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});
jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 46.01, longitude: 8.96 } }),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(844),
    measureFirstChildLayout: size(844),
    measureItemLayout: size(60),
  };
});

configure({ asyncUtilTimeout: 20_000 });

/** Everything that the app has sent since the test began. */
export const traffic = { requests: [], sockets: [] };

globalThis.fetch = (url, options = {}) => {
  if (!url.startsWith('http://127.0.0.1:')) throw new Error(`${url} is not on loopback.`);
  traffic.requests.push({ url, ...options });
  return node.fetch(url, options);
};
globalThis.WebSocket = class extends NodeSocket {
  constructor(url) {
    super(url);
    // As on a phone, an error that nobody listens for is no crash.
    this.on('error', () => undefined);
    traffic.sockets.push(this);
  }
};

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export const moveTo = (state) =>
  act(async () => {
    for (const listener of appStateListeners) listener(state);
  });

// Answers arrive when the server sends them, so they can't be wrapped in `act`.
const { error } = console;
console.error = (message, ...rest) => /not wrapped in act/.test(message) || error(message, ...rest);

/** Closes the app if it is open, and starts it by a link. */
export async function open(link) {
  await cleanupAsync();
  runInAction(() => Object.assign(session, { restored: false }));
  Linking.getInitialURL.mockResolvedValue(link.includes('://') ? link : `freegoods://app/${link}`);
  render(<App />);
  await screen.findAllByRole('heading');
}

export async function openAs({ email }, link) {
  await session.signIn({ email, password: PASSWORD });
  await open(link);
}

export async function resetPhone(serverUrl) {
  await cleanupAsync();
  await queryClient.cancelQueries();
  await session.leave({ keepDrafts: false });
  await session.changeServer(serverUrl);
  setLanguage('en');
  Object.assign(traffic, { requests: [], sockets: [] });
}

/** The last match, since a sheet comes after the button that opened it. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function type(label, text) {
  const field = await waitFor(() => {
    const input = screen.getAllByLabelText(label).findLast((element) => element.type === 'TextInput');
    if (!input) throw new Error(`No field is labelled ${label}.`);
    return input;
  });
  fireEvent.changeText(field, text);
}

export const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
