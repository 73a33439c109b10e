import { postPhoto } from '@arena/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { overrideAnswers } from '../stand-in';
import { answer } from '../stand-in/answer';
import { WALL_PHOTO } from '../stand-in/answers/photos';
import { useNetwork } from '../stores/frame/network';
import { signOut } from '../stores/session';
import { openApp } from './support/open-app';

const mockPhone = { cameraAllowed: false, picture: { width: 3024, height: 4032 }, saved: jest.fn() };

jest.mock('expo-camera', () => {
  const { createPermissionHook } = require('expo-modules-core');
  const { useEffect, useImperativeHandle } = require('react');
  const read = async () => ({ granted: mockPhone.cameraAllowed, canAskAgain: false });
  return {
    useCameraPermissions: createPermissionHook({ getMethod: read, requestMethod: read }),
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///selfie.jpg' }) }));
      useEffect(() => void onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: false,
    assets: [{ uri: 'file:///picked.heic' }],
  })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      const { File, Paths } = require('expo-file-system');
      const editorAt = (size) => ({
        resize: editorAt,
        release() {},
        renderAsync: async () => ({
          ...size,
          release() {},
          async saveAsync({ format }) {
            mockPhone.saved({ source, format, ...size });
            const file = new File(Paths.cache, 'shrunk.jpg');
            file.write('a small JPEG');
            return { uri: file.uri, ...size };
          },
        }),
      });
      return editorAt(mockPhone.picture);
    },
  },
}));

const press = async (name: string | RegExp, role = 'button') => {
  const target = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(target));
};
const draftFiles = () => Paths.document.list().filter((entry) => entry instanceof File);

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockPhone, { cameraAllowed: false, picture: { width: 3024, height: 4032 } });
});

test('a refused camera offers Settings and the gallery, and starts once it is allowed', async () => {
  await openApp('photos');
  await press('Take a selfie');
  expect(await screen.findByText(/allow the camera for Arena in Settings/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();

  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose from gallery');
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(mockPhone.saved).not.toHaveBeenCalled();

  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await act(async () => useNetwork.setState({ inForeground: false }));
  mockPhone.cameraAllowed = true;
  await act(async () => useNetwork.setState({ inForeground: true }));

  await press('Take photo');
  expect(await screen.findByText('I agree to the Photo Wall terms')).toBeOnTheScreen();
  expect(mockPhone.saved.mock.calls).toEqual([
    [{ source: 'file:///selfie.jpg', format: 'jpeg', width: 1200, height: 1600 }],
  ]);
  expect(draftFiles()).toHaveLength(1);
  await act(signOut);
  expect(draftFiles()).toEqual([]);
});

test('a gallery photo is never enlarged, needs the terms, and keeps its key until it is posted', async () => {
  mockPhone.picture = { width: 800, height: 600 };
  const sent = [];
  overrideAnswers(
    answer(postPhoto, ({ query }) => {
      if (sent.push(query) === 1) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      return { ...WALL_PHOTO, state: 'pending', own: true };
    }),
  );
  await openApp('photos');
  await press('Take a selfie');
  await screen.findByText('Camera access is off');
  await press('Choose from gallery');
  expect(await screen.findByRole('button', { name: 'Post photo' })).toBeDisabled();
  expect(mockPhone.saved).toHaveBeenCalledWith(expect.objectContaining({ width: 800, height: 600 }));

  await press('Confetti', 'radio');
  await press(/I agree/, 'checkbox');
  await press('Post photo');
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(draftFiles()).toHaveLength(1);

  await press('Post photo');
  expect(await screen.findByRole('radio', { name: 'Your photos', checked: true })).toBeOnTheScreen();
  expect(sent).toEqual([expect.objectContaining({ frameId: 'confetti', terms: 'accepted' }), sent[0]]);
  await waitFor(() => expect(draftFiles()).toEqual([]));
});
