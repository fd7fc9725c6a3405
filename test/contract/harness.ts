import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createApiClient, type ApiUser } from '../../dev/ApiUser';
import type { RunningServer } from '../../dev/httpServer';
import type { Schemas } from '../../src/api/types';
import { startMemoryServer } from '../memoryServer';
import { startIsolatedServer } from '../support/isolatedServer';
import { getServerExecutablePath } from '../support/runDirectory';
import { TestApi } from '../support/TestApi';
import { Transcript } from './transcript';

class RecordingApi extends TestApi {
  readonly transcript = new Transcript(this.url);

  async signIn(displayName: string) {
    const user = await super.signIn(displayName);
    this.transcript.recordResponses(user.http);
    return user;
  }

  createSignedOutClient() {
    const http = createApiClient(this.url);
    this.transcript.recordResponses(http);
    return http;
  }

  async openSocket(user: ApiUser) {
    const url = `${this.url.replace('http', 'ws')}/live`;
    const socket = new WebSocket(url, ['wishbow', user.session.token]);
    const events: Schemas['LiveEvent'][] = [];
    socket.on('message', message => events.push(JSON.parse(String(message))));
    const closeCode = new Promise<number>(resolve => socket.on('close', resolve));
    await once(socket, 'open');
    return {
      closeCode,
      async readEvent() {
        if (events.length === 0) {
          await once(socket, 'message');
        }
        return events.shift();
      },
    };
  }
}

let goServer: RunningServer;
let memoryServer: RunningServer;

beforeAll(async () => {
  memoryServer = await startMemoryServer();
  goServer = await startIsolatedServer({
    executablePath: getServerExecutablePath(),
    onOutput() {},
  });
});

afterAll(() => Promise.all([memoryServer.stop(), goServer?.stop()]));

/** Runs `runScenario` against each server, then requires that both gave the same responses. */
export function testBothServers(name: string, runScenario: (api: RecordingApi) => Promise<void>) {
  test(name, async () => {
    const emailDomain = `${randomBytes(4).toString('hex')}.example.com`;
    const goApi = new RecordingApi(goServer.url, emailDomain);
    const memoryApi = new RecordingApi(memoryServer.url, emailDomain);
    for (const api of [goApi, memoryApi]) {
      await api.setClockOffset(0);
      await runScenario(api);
    }
    expect(memoryApi.transcript.entries).toEqual(goApi.transcript.entries);
  });
}

export async function expectError(
  request: Promise<unknown>,
  status: number,
  code: Schemas['ErrorCode'],
) {
  await expect(request).rejects.toMatchObject({ response: { status, data: { code } } });
}
