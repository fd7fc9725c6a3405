import { useState, type FormEvent } from 'react';
import { createPortal } from 'react-dom';
import type { QrScannerProps } from '../../../src/device/types';

/** Takes the text of a code in place of a camera image. */
export function QrScanner({ onScan }: QrScannerProps) {
  const [text, setText] = useState('');

  function submitText(event: FormEvent) {
    event.preventDefault();
    onScan(text);
  }

  // The portal keeps the form above the viewfinder that the app draws over the camera.
  const form = createPortal(
    <form className="scanner-form" onSubmit={submitText}>
      <input
        aria-label="Text of the QR code"
        placeholder="Text of the QR code"
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button>Simulate scan</button>
    </form>,
    document.body,
  );
  return <div className="scanner-camera">{form}</div>;
}
