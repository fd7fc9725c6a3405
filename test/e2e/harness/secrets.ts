import { appendFileSync } from 'node:fs';
import type { BrowserContext } from '@playwright/test';
import type { ApiUser } from '../../../dev/ApiUser';
import { resolveRunPath } from '../../support/runDirectory';
import { TestApi } from '../../support/TestApi';

const SECRET_KEYS =
  /^(token|shareToken|pushToken|code|codeVerifier|email|displayName|name|mood|message|title|note|url|sourceUrl)$/;

/** Records the tokens, codes, addresses and list content in `value` for the check of the logs. */
function recordSecrets(value: unknown, key = '') {
  if (typeof value === 'object' && value !== null) {
    Object.entries(value).forEach(([fieldKey, field]) => recordSecrets(field, fieldKey));
  } else if (typeof value === 'string' && value !== '' && SECRET_KEYS.test(key)) {
    appendFileSync(resolveRunPath('secrets', String(process.pid)), `${value}\n`);
  }
}

export function recordBrowserSecrets(context: BrowserContext) {
  context.on('response', async response => {
    const request = response.request();
    if (request.resourceType() !== 'xhr') {
      return;
    }
    if (request.headers()['content-type'] === 'application/json') {
      recordSecrets(request.postDataJSON());
    }
    if (response.status() === 200 || response.status() === 201) {
      // The body is unavailable once the page has navigated or closed.
      recordSecrets(await response.json().catch(() => undefined));
    }
  });
}

export class SecretRecordingApi extends TestApi {
  async signIn(displayName: string): Promise<ApiUser> {
    const user = await super.signIn(displayName);
    recordSecrets({ ...user.session, code: await this.readSignInCode(user.email) });
    user.http.interceptors.response.use(response => {
      recordSecrets(response.data);
      return response;
    });
    return user;
  }
}
