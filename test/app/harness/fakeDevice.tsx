import { useEffect } from 'react';
import { TextInput } from 'react-native';
import { createApiClient } from '../../../dev/ApiUser';
import { createEmitter } from '../../../dev/device/emitter';
import { FakeIncomingContent } from '../../../dev/device/FakeIncomingContent';
import { FakePermissions } from '../../../dev/device/FakePermissions';
import { FakePushGateway } from '../../../dev/device/FakePushGateway';
import type { DatePickerProps, DeviceServices, QrScannerProps } from '../../../src/device/types';

/** A text field that takes an ISO date. */
function DatePicker({ value, onChange, accessibilityLabel }: DatePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

async function readRedirectLocation(url: string): Promise<string | null> {
  const response = await createApiClient(url).get('', { maxRedirects: 0, validateStatus: null });
  return response.headers.location;
}

function createValueStore<Value>(initialValue: Value) {
  let value = initialValue;
  return {
    read: jest.fn(async () => value),
    write: jest.fn(async (newValue: Value) => {
      value = newValue;
    }),
  };
}

/** Device services whose plain methods are Jest mocks, so that a test can change their results. */
export function createFakeDevice() {
  const token = createValueStore<string | null>(null);
  const clipboardText = createValueStore('');
  const scans = createEmitter<string>();

  function QrScanner({ onScan }: QrScannerProps) {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return null;
  }

  const device = {
    tokenStore: {
      readToken: token.read,
      writeToken: token.write,
      clearToken: () => token.write(null),
    },
    pushGateway: new FakePushGateway(),
    permissions: new FakePermissions(),
    QrScanner,
    DatePicker,
    clipboard: { readText: clipboardText.read, writeText: clipboardText.write },
    systemShare: { shareText: jest.fn(async () => {}), shareJsonFile: jest.fn(async () => {}) },
    viewCapture: { captureView: jest.fn(async () => 'file:///capture.png') },
    photoLibrary: { saveImage: jest.fn().mockResolvedValue('saved') },
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({
        status: 'picked',
        photo: { uri: 'file:///photo.jpg', byteCount: 5, formPart: new Blob(['photo']) },
      }),
    },
    incomingContent: new FakeIncomingContent(),
    authBrowser: { redirectUri: 'wishbow://auth', openAuthSession: jest.fn(readRedirectLocation) },
    splashScreen: { hideSplash: jest.fn(async () => {}) },
  } satisfies DeviceServices;
  return { ...device, scanCode: scans.emit };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
