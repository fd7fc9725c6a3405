import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { mockAndroid } from '../../../test/native/support/platform';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = { current: null };
const SIZE = { pixelWidth: 1200, pixelHeight: 1800 };

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.mocked(captureRef).mockResolvedValue('/tmp/card.png');
});
afterEach(() => jest.restoreAllMocks());

it('passes the size in points on iOS', async () => {
  await viewCapture.captureView(VIEW, SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(
    VIEW,
    expect.objectContaining({ format: 'png', width: 400, height: 600 }),
  );
});

it('passes the size in pixels on Android', async () => {
  mockAndroid();

  await viewCapture.captureView(VIEW, SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(
    VIEW,
    expect.objectContaining({ format: 'png', width: 1200, height: 1800 }),
  );
});

it.each(['/tmp/card.png', 'file:///tmp/card.png'])('resolves %s to a file URI', async location => {
  jest.mocked(captureRef).mockResolvedValue(location);

  expect(await viewCapture.captureView(VIEW, SIZE)).toBe('file:///tmp/card.png');
});
