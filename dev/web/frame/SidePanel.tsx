import { TEST_LOGINS } from '../../seed/testLogins';
import { getProductUrl, PRODUCTS } from '../../shop/products';
import type { PreviewDevice } from '../device';
import { useSignInCode } from '../signInCode';
import { DeviceSwitches } from './DeviceSwitches';

function CopyButton({ text }: { text: string }) {
  return (
    <button aria-label={`Copy ${text}`} onClick={() => navigator.clipboard.writeText(text)}>
      Copy
    </button>
  );
}

export function SidePanel({ device, shopUrl }: { device?: PreviewDevice; shopUrl: string }) {
  const code = useSignInCode();
  const productText = `${PRODUCTS.teapot.title} ${getProductUrl(shopUrl, 'teapot')}`;
  return (
    <aside className="panel">
      <h1>
        <img src="/art/logo.svg" alt="" /> Wishbow preview
      </h1>

      <h2>Test logins</h2>
      <ul>
        {Object.values(TEST_LOGINS).map(({ email, description }) => (
          <li key={email}>
            <span>
              <strong>{email}</strong>
              {description}
            </span>
            <CopyButton text={email} />
          </li>
        ))}
      </ul>

      <h2>Last sign-in code</h2>
      <ul>
        <li>
          {code ? <output>{code}</output> : 'Request a code in the app. Any address works.'}
          {code && <CopyButton text={code} />}
        </li>
      </ul>

      <h2>Demo shop</h2>
      <ul>
        <li>
          <a href={shopUrl} target="_blank" rel="noreferrer">
            Open the shop
          </a>
          <button onClick={() => device?.incomingContent.shareText(productText)}>
            Share a product
          </button>
        </li>
      </ul>

      <h2>Device</h2>
      {device && <DeviceSwitches device={device} />}
    </aside>
  );
}
