import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchCamera} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {pickDocument, requestCameraAccess, takePhoto} from './pickers';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test('a cancelled document picker gives null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickDocument()).toBeNull();
});

test('a content URI is replaced by a local copy', async () => {
  pick.mockResolvedValue([{uri: 'content://1', name: 'coi.pdf', type: 'application/pdf'}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/picked'}]);

  expect(await pickDocument()).toEqual({
    uri: 'file:///cache/picked',
    name: 'coi.pdf',
    mime: 'application/pdf',
  });
});

test('a failed copy rejects with its cause', async () => {
  pick.mockResolvedValue([{uri: 'content://1'}]);
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'no space'}]);

  await expect(pickDocument()).rejects.toThrow('no space');
});

test('a cancelled camera gives null', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await takePhoto()).toBeNull();
});

test('a blocked camera permission matters only on iOS', async () => {
  request.mockResolvedValue('blocked');

  expect(await requestCameraAccess()).toBe(Platform.OS === 'android');
});
