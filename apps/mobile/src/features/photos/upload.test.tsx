import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { photoFiles } from '../../platform/photo-files';
import { pickedPicture } from '../../platform/testing/image-manipulator';
import { uploadPhoto } from './upload';

jest.mock('expo-image-manipulator', () => require('../../platform/testing/image-manipulator'));

// The form, and the code that encodes it, are the ones that a phone has.
globalThis.FormData = jest.requireActual('expo/src/winter/FormData').installFormDataPatch(NativeFormData);
let sent: string[];
beforeEach(() => {
  sent = [];
  globalThis.fetch = async (_, { body }) => {
    sent.push(Buffer.from((await convertFormDataAsync(body)).body).toString());
    return { ok: true, json: async () => ({ key: 'stored' }) };
  };
});

test('a kept photo goes out as a file part, with its name and its bytes', async () => {
  await photoFiles.keep('lamp.jpg', pickedPicture());
  expect(await uploadPhoto('lamp.jpg', [])).toBe('stored');
  expect(sent[0]).toContain('content-disposition: form-data; name="file"; filename="lamp.jpg"');
  expect(sent[0]).toContain(`\r\n\r\n${await (await photoFiles.read('lamp.jpg')).text()}\r\n--`);
});

test('a lost file is not blamed on the connection', async () => {
  await expect(uploadPhoto('lost.jpg', [])).rejects.toMatchObject({ code: 'PHOTO_UNREADABLE' });
  expect(sent).toEqual([]);
});
