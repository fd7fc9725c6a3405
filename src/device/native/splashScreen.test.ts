import BootSplash from 'react-native-bootsplash';

import { splashScreen } from './splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the splash out', async () => {
  await splashScreen.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
