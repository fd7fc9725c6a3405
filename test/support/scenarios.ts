import type { Schemas } from '../../src/api/types';
import type { TestApi } from './TestApi';

interface SharedListOptions {
  list?: Partial<Schemas['ListCreation']>;
  item?: Partial<Schemas['ItemCreation']>;
}

/** Lena owns "Birthday 40" with the item "Teapot", and Mira has joined it. */
export async function arrangeSharedList(api: TestApi, options: SharedListOptions = {}) {
  const host = await api.signIn('Lena');
  const guest = await api.signIn('Mira');
  const list = await host.createList(options.list);
  const item = await host.addItem(list, options.item);
  await guest.joinList(list);
  return { host, guest, list, item };
}

export async function arrangeGuest(api: TestApi, list: Schemas['ListDetail'], displayName: string) {
  const guest = await api.signIn(displayName);
  await guest.joinList(list);
  return guest;
}
