import BlobUtil from 'react-native-blob-util';
import {createUploadPart, downloadFile, storeFile} from './files';

jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: {DocumentDir: '/documents', CacheDir: '/cache'},
    mkdir: () => Promise.reject({code: 'EEXIST'}),
    exists: async () => false,
    stat: async () => ({size: '2048'}),
    mv: jest.fn(),
  },
}));

function downloadWithStatus(status) {
  const task = Object.assign(Promise.resolve({info: () => ({status})}), {progress: () => task});
  BlobUtil.config.mockReturnValue({fetch: () => task});
  return downloadFile({
    url: 'https://example.com',
    cacheKey: 'k',
    fileName: 'COI #1.pdf',
    signal: new AbortController().signal,
  });
}

beforeEach(() => BlobUtil.fs.mv.mockClear());

test('a picked file is moved from its decoded path and described without a path', async () => {
  const file = await storeFile(
    {uri: 'file:///tmp/My%20COI.pdf', name: 'My COI.pdf', mime: 'application/pdf'},
    'f',
  );

  expect(BlobUtil.fs.mv).toHaveBeenCalledWith('/tmp/My COI.pdf', '/documents/uploads/f');
  expect(file).toEqual({id: 'f', name: 'My COI.pdf', mime: 'application/pdf', sizeBytes: 2048});
});

test('an upload part has the URI, name and type that React Native requires', async () => {
  expect(await createUploadPart({id: 'f', name: 'a.pdf', mime: 'application/pdf'})).toEqual({
    uri: 'file:///documents/uploads/f',
    name: 'a.pdf',
    type: 'application/pdf',
  });
});

test('a download gets an encoded URI in the cache directory', async () => {
  expect((await downloadWithStatus(200)).uri).toBe('file:///cache/downloads/k/COI%20%231.pdf');
});

test('an error response is not kept as the file', async () => {
  await downloadWithStatus(404);

  expect(BlobUtil.fs.mv).not.toHaveBeenCalled();
});
