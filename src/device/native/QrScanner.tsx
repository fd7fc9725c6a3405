import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit';

import type { QrScannerProps } from '../types';

const BARCODE_TYPES: CodeFormat[] = ['qr'];
const SCAN_INTERVAL_MS = 500;

export function QrScanner({ onScan }: QrScannerProps) {
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={BARCODE_TYPES}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={({ nativeEvent }) => {
        // Android reports null for a code that holds binary data.
        if (nativeEvent.codeStringValue) {
          onScan(nativeEvent.codeStringValue);
        }
      }}
    />
  );
}
