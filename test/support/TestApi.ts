import { ApiUser, createApiClient, readSignInCode } from '../../dev/ApiUser';

const SECONDS_PER_DAY = 86_400;

/** Arranges data on the in-memory server or on the Go server's dev entry point. */
export class TestApi {
  /** `emailDomain` separates the accounts of tests that share a server. */
  constructor(
    readonly url: string,
    private readonly emailDomain = 'example.com',
  ) {}

  getEmail(displayName: string): string {
    return `${displayName.toLowerCase()}@${this.emailDomain}`;
  }

  signIn(displayName: string): Promise<ApiUser> {
    return ApiUser.signIn(this.url, this.getEmail(displayName), displayName);
  }

  readSignInCode(email: string): Promise<string> {
    return readSignInCode(this.url, email);
  }

  /** Sets the server's clock `dayCount` days ahead of real time, and runs the jobs that are due. */
  async setClockOffset(dayCount: number) {
    await createApiClient(this.url).put('/dev/clock', {
      offsetSeconds: dayCount * SECONDS_PER_DAY,
    });
  }
}
