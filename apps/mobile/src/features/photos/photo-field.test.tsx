import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import * as Picker from 'expo-image-picker';
import { useState } from 'react';
import { AccessibilityInfo, Linking } from 'react-native';
import { pickedPicture } from '../../platform/testing/image-manipulator';
import { PhotoField } from './photo-field';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => require('../../platform/testing/image-manipulator'));
configure({ asyncUtilTimeout: 20_000 });

const chosen = (count) => ({ canceled: false, assets: Array.from({ length: count }, () => pickedPicture()) });
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function open(initial = []) {
  const changes = [];
  function Form() {
    const [photos, setPhotos] = useState(initial);
    const onChange = (next) => {
      changes.push(next);
      setPhotos(next);
    };
    return <PhotoField label="Photos" max={4} photos={photos} onChange={onChange} />;
  }
  const forever = { gcTime: Infinity };
  render(
    <QueryClientProvider
      client={new QueryClient({ defaultOptions: { queries: forever, mutations: forever } })}
    >
      <Form />
    </QueryClientProvider>,
  );
  await act(async () => {});
  return changes;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Picker.getPendingResultAsync.mockResolvedValue(null);
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

test('the library opens without any permission, for as many photos as there is room for', async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue(chosen(2));
  await open([{ key: 'stored' }]);
  await press('Choose photos');
  expect(await screen.findByLabelText('Remove photo 3')).toBeTruthy();
  expect(Picker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({ selectionLimit: 3 });
  expect(Picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera adds its photo, and cancelling it changes nothing', async () => {
  Picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  const changes = await open();
  await press('Take photo');
  expect(changes).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();

  Picker.launchCameraAsync.mockResolvedValueOnce(chosen(1));
  await press('Take photo');
  expect(await screen.findByText('Cover')).toBeTruthy();
});

test('a refused camera is explained, and one refused for good leads to the settings', async () => {
  await open();
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await press('Take photo');
  expect(screen.getByText(/allow the camera/)).toBeTruthy();
  expect(screen.queryByText('Open settings')).toBeNull();

  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await press('Take photo');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a missing camera and a failing picker are each named', async () => {
  Picker.launchCameraAsync.mockRejectedValue(new Error('No activity handles the intent'));
  Picker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  await open();
  await press('Take photo');
  expect(screen.getByText(/camera isn't available/)).toBeTruthy();
  await press('Choose photos');
  expect(screen.getByText(/can't be read as a photo/)).toBeTruthy();
});

test('a photo taken while Android closed the app joins the draft', async () => {
  Picker.getPendingResultAsync.mockResolvedValueOnce(chosen(1));
  const changes = await open([{ key: 'stored' }]);
  await screen.findByLabelText('Remove photo 2');
  expect(changes).toEqual([[{ key: 'stored' }, { file: expect.any(String) }]]);
});

test('a move is told to the screen reader', async () => {
  const changes = await open([{ key: 'a' }, { key: 'b' }]);
  await press('Move photo 2 earlier');
  expect(changes).toEqual([[{ key: 'b' }, { key: 'a' }]]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('It is now the cover.');
});
