import { render } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Camera } from 'react-native-camera-kit';

import { QrScanner } from './QrScanner';

jest.mock('react-native-camera-kit', () => ({
  Camera: jest.fn(() => null),
  CameraType: { Back: 'back' },
}));

type CameraProps = ComponentProps<typeof Camera>;

async function renderScanner(onScan = jest.fn()): Promise<CameraProps | undefined> {
  await render(<QrScanner onScan={onScan} />);
  return jest.mocked(Camera).mock.lastCall?.[0];
}

it('scans only QR codes, with the back camera', async () => {
  expect(await renderScanner()).toMatchObject({
    scanBarcode: true,
    allowedBarcodeTypes: ['qr'],
    cameraType: 'back',
  });
});

it('reports the text of a code', async () => {
  const onScan = jest.fn();
  const cameraProps = await renderScanner(onScan);

  cameraProps?.onReadCode?.({
    nativeEvent: { codeStringValue: 'wishbow://l/abc', codeFormat: 'qr' },
  });

  expect(onScan).toHaveBeenCalledWith('wishbow://l/abc');
});

it('ignores a code without text', async () => {
  const onScan = jest.fn();
  const cameraProps = await renderScanner(onScan);

  cameraProps?.onReadCode?.({ nativeEvent: { codeStringValue: '', codeFormat: 'qr' } });

  expect(onScan).not.toHaveBeenCalled();
});
