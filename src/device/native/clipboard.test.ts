import NativeClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

it('reads the system clipboard', async () => {
  jest.mocked(NativeClipboard.getString).mockResolvedValue('https://shop.example/kite');

  expect(await clipboard.readText()).toBe('https://shop.example/kite');
});

it('writes to the system clipboard', async () => {
  await clipboard.writeText('https://wishbow.example/l/abc');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('https://wishbow.example/l/abc');
});
