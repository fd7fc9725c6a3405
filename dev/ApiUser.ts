import { create, type AxiosInstance } from 'axios';
import type { Schemas } from '../src/api/types';

type ListDetail = Schemas['ListDetail'];
type Item = Schemas['Item'];

export function createApiClient(serverUrl: string, token?: string): AxiosInstance {
  return create({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
}

/** Reads the code that a dev server or the in-memory server would have sent by e-mail. */
export async function readSignInCode(serverUrl: string, email: string): Promise<string> {
  const response = await createApiClient(serverUrl).get<{ code: string }>('/dev/sign-in-code', {
    params: { email },
  });
  return response.data.code;
}

/** A signed-in account that arranges data through the HTTP API, for the seed and for tests. */
export class ApiUser {
  readonly http: AxiosInstance;

  private constructor(
    serverUrl: string,
    readonly email: string,
    readonly session: Schemas['Session'],
  ) {
    this.http = createApiClient(serverUrl, session.token);
  }

  /** Creates the account with `displayName` if `email` has none. */
  static async signIn(serverUrl: string, email: string, displayName: string): Promise<ApiUser> {
    const http = createApiClient(serverUrl);
    const challenge = await http.post<Schemas['SignInChallenge']>('/auth/code', { email });
    const { data: session } = await http.post<Schemas['Session']>('/auth/verify', {
      challengeId: challenge.data.challengeId,
      code: await readSignInCode(serverUrl, email),
    });
    const user = new ApiUser(serverUrl, email, session);
    if (session.isNewUser) {
      session.user = await user.send('PATCH', '/me', { displayName });
    }
    return user;
  }

  get id() {
    return this.session.user.id;
  }

  /** Resolves to the response body, and rejects unless the status is 2xx. */
  async send<Body = void>(method: string, url: string, data?: unknown): Promise<Body> {
    return (await this.http.request<Body>({ method, url, data })).data;
  }

  createList(fields: Partial<Schemas['ListCreation']> = {}): Promise<ListDetail> {
    return this.send('POST', '/lists', { name: 'Birthday 40', occasion: 'birthday', ...fields });
  }

  getList(list: ListDetail): Promise<ListDetail> {
    return this.send('GET', `/lists/${list.id}`);
  }

  /** `list` must be a host's copy, which has the share token. */
  joinList(list: ListDetail): Promise<ListDetail> {
    return this.send('GET', `/join/${list.shareToken}`);
  }

  revealList(list: ListDetail): Promise<ListDetail> {
    return this.send('POST', `/lists/${list.id}/reveal`);
  }

  resetLink(list: ListDetail): Promise<ListDetail> {
    return this.send('POST', `/lists/${list.id}/share-token`);
  }

  createInvite(list: ListDetail): Promise<Schemas['Invite']> {
    return this.send('POST', `/lists/${list.id}/invites`, {});
  }

  async addCohost(list: ListDetail, cohost: ApiUser) {
    const invite = await this.createInvite(list);
    await cohost.send('POST', `/invites/${invite.token}/accept`);
  }

  addItem(list: ListDetail, fields: Partial<Schemas['ItemCreation']> = {}): Promise<Item> {
    return this.send('POST', `/lists/${list.id}/items`, { title: 'Teapot', ...fields });
  }

  /** Adds an item with the title, image and price that the server reads from `url`. */
  async addItemFromLink(
    list: ListDetail,
    url: string,
    fields: Partial<Schemas['ItemCreation']> = {},
  ): Promise<Item> {
    const details = await this.send<Schemas['LinkDetails']>('POST', '/unfurl', { url });
    return this.addItem(list, { ...details, ...fields });
  }

  updateItem(item: Item, fields: Schemas['ItemUpdate']): Promise<Item> {
    return this.send('PATCH', `/items/${item.id}`, fields);
  }

  reserveItem(item: Item, qty = 1): Promise<Schemas['Reservation']> {
    return this.send('POST', `/items/${item.id}/reservations`, { qty });
  }
}
