import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { api, restartApp, server } from '../../../test/app/harness';
import {
  findButton,
  openList,
  pressButtons,
  renderList,
  waitUntilStored,
} from '../../../test/app/steps';
import { arrangeSharedList } from '../../../test/support/scenarios';

// Each card renders one image, so the sources record which cards have rendered.
const mockRenderImage = jest.fn((_props: { source: string }) => null);
jest.mock('expo-image', () => ({
  Image: Object.assign((props: { source: string }) => mockRenderImage(props), {
    prefetch: async () => true,
    clearMemoryCache: async () => true,
    clearDiskCache: async () => true,
  }),
}));

function getRenderedSources(): string[] {
  return [...new Set(mockRenderImage.mock.calls.map(([props]) => props.source))];
}

/** Arranges "Wish 1" to "Wish <itemCount>", each with its own image. */
async function arrangeItems(itemCount: number) {
  const scenario = await arrangeSharedList(api);
  const [template] = server.state.items;
  server.state.items = Array.from({ length: itemCount }, (_, index) => ({
    ...template!,
    id: randomUUID(),
    title: `Wish ${index + 1}`,
    imageUrl: `${server.url}/images/${index + 1}.jpg`,
  }));
  return { ...scenario, items: (await scenario.guest.getList(scenario.list)).items };
}

beforeEach(() => mockRenderImage.mockClear());

it('shows a cached list while the server has not answered', async () => {
  await renderList((await arrangeSharedList(api)).guest);
  await waitUntilStored('Teapot');
  for (const operationId of ['getMe', 'getLists', 'getList'] as const) {
    server.pauseRequests(operationId);
  }

  await restartApp();
  await openList();

  expect(await findButton('Reserve: Teapot')).toBeEnabled();
});

it('renders only the first screenful of 1,000 items', async () => {
  const { guest } = await arrangeItems(1000);

  await renderList(guest);

  await screen.findByText('Wish 1');
  expect(screen.getAllByText(/^Wish \d+$/).length).toBeLessThan(50);
});

it('loads thumbnails on the cards', async () => {
  const { guest, items } = await arrangeItems(2);

  await renderList(guest);

  await screen.findByText('Wish 2');
  expect(getRenderedSources()).toEqual(items.map(item => item.thumbnailUrl));
  expect(items[0]?.thumbnailUrl).not.toBe(items[0]?.imageUrl);
});

it('re-renders one card for a reservation and the refetch after it', async () => {
  const { guest, items } = await arrangeItems(8);
  await renderList(guest);
  await screen.findByText('Wish 8');
  await waitFor(() => expect(server.state.sockets.size).toBe(1));
  mockRenderImage.mockClear();
  // The new message shows when the refetch has been rendered.
  server.state.lists[0]!.message = 'Refetched';

  await pressButtons('Reserve: Wish 6');

  await screen.findByText('Reserved by you – Release');
  await screen.findByText('Refetched');
  expect(getRenderedSources()).toEqual([items[5]?.thumbnailUrl]);
});
