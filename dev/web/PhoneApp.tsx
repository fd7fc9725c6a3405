import { App } from '../../src/App';
import type { DeviceServices } from '../../src/device/types';
import { useSignInCode } from './signInCode';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The app, with the last sign-in code in the place of the phone's status bar. */
export function PhoneApp({ device, serverUrl }: { device: DeviceServices; serverUrl: string }) {
  const code = useSignInCode();
  return (
    <>
      <App device={device} serverUrl={serverUrl} safeAreaInsets={PHONE_INSETS} />
      {code && <output className="sign-in-code-badge">Code {code}</output>}
    </>
  );
}
