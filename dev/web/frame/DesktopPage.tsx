import { useState } from 'react';
import Icon from '@react-native-vector-icons/material-design-icons/static';
import type { PreviewDevice } from '../device';
import { SidePanel } from './SidePanel';

/** The app in a phone-sized frame, which gives it a phone's window size, beside the side panel. */
export function DesktopPage({ appUrl, shopUrl }: { appUrl: string; shopUrl: string }) {
  const [device, setDevice] = useState<PreviewDevice>();
  return (
    <main className="desktop">
      <div className="phone">
        <iframe
          title="Wishbow"
          src={appUrl}
          onLoad={event => setDevice(event.currentTarget.contentWindow?.previewDevice)}
        />
        <div className="status-bar" aria-hidden>
          9:41
          <span>
            <Icon name="wifi" size={17} color="white" />
            <Icon name="battery" size={17} color="white" />
          </span>
        </div>
        <div className="home-indicator" />
      </div>
      <SidePanel device={device} shopUrl={shopUrl} />
    </main>
  );
}
