import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { mockAndroid } from '../../../test/native/support/platform';
import { createSystemShare } from './systemShare';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const EXPORT = { name: 'wishbow.json', content: '{"lists":[]}' };

function getExportFile() {
  return new File(Paths.cache, 'exports', EXPORT.name);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('shares text without treating a cancellation as a failure', async () => {
  await createSystemShare().shareText('My list');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'My list', failOnCancel: false });
});

it('shares the export as a JSON file without treating a cancellation as a failure', async () => {
  await createSystemShare().shareJsonFile(EXPORT);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: getExportFile().uri,
    type: 'application/json',
    failOnCancel: false,
  });
});

it('writes the content before it opens the share sheet', async () => {
  let sharedContent = '';
  jest.mocked(Share.open).mockImplementation(async () => {
    sharedContent = await getExportFile().text();
    return { success: true, message: '' };
  });

  await createSystemShare().shareJsonFile(EXPORT);

  expect(sharedContent).toBe(EXPORT.content);
});

it('deletes the file when the share sheet closes on iOS', async () => {
  await createSystemShare().shareJsonFile(EXPORT);

  expect(getExportFile().exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('not_available'));

  await expect(createSystemShare().shareJsonFile(EXPORT)).rejects.toThrow('not_available');

  expect(getExportFile().exists).toBe(false);
});

it('deletes the file a minute after the share sheet closes on Android', async () => {
  mockAndroid();
  await createSystemShare().shareJsonFile(EXPORT);

  jest.advanceTimersByTime(59_999);
  expect(getExportFile().exists).toBe(true);
  jest.advanceTimersByTime(1);
  expect(getExportFile().exists).toBe(false);
});

it('deletes the file of an earlier process at launch', () => {
  getExportFile().create({ intermediates: true, overwrite: true });

  createSystemShare();

  expect(getExportFile().exists).toBe(false);
});
