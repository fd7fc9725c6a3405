import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const PHOTO_URI = 'file:///tmp/photo';

function createResponse(type = 'image/jpeg') {
  return { assets: [{ uri: PHOTO_URI, fileSize: 2000, type }] };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchImageLibrary).mockResolvedValue(createResponse());
  jest.mocked(launchCamera).mockResolvedValue(createResponse());
});

it.each(['library', 'camera'] as const)('returns the photo from the %s', async source => {
  expect(await photoPicker.pickPhoto(source)).toEqual({
    status: 'picked',
    photo: {
      uri: PHOTO_URI,
      byteCount: 2000,
      formPart: { uri: PHOTO_URI, name: 'photo.jpeg', type: 'image/jpeg' },
    },
  });
});

it('opens the library without a permission request', async () => {
  await photoPicker.pickPhoto('library');

  expect(request).not.toHaveBeenCalled();
});

it('makes the picker re-encode the photo', async () => {
  await photoPicker.pickPhoto('library');

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 0.8, assetRepresentationMode: 'compatible' }),
  );
});

it.each([
  ['image/heic', 'image/jpeg'],
  ['image/jpg', 'image/jpeg'],
  ['image/png', 'image/png'],
])('uploads an asset of type %s as %s', async (assetType, expectedType) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(createResponse(assetType));

  expect(await photoPicker.pickPhoto('library')).toMatchObject({
    photo: { formPart: { type: expectedType } },
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

it('does not launch the camera when the permission is refused', async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it("rejects with the picker's message for any other error", async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Disk full' });

  await expect(photoPicker.pickPhoto('library')).rejects.toThrow('Disk full');
});
