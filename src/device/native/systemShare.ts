import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { SystemShare } from '../types';

// An Android share target can still be reading the file after the share sheet has closed.
const ANDROID_DELETE_DELAY_MS = 60_000;

function deleteIfExists(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

export function createSystemShare(): SystemShare {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  // Removes the file of a process that ended during a share.
  deleteIfExists(exportDirectory);
  let deleteTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },

    async shareJsonFile({ name, content }) {
      clearTimeout(deleteTimer);
      const file = new File(exportDirectory, name);
      try {
        file.create({ intermediates: true, overwrite: true });
        await file.write(content);
        await Share.open({ url: file.uri, type: 'application/json', failOnCancel: false });
      } finally {
        if (Platform.OS === 'android') {
          deleteTimer = setTimeout(() => deleteIfExists(exportDirectory), ANDROID_DELETE_DELAY_MS);
        } else {
          deleteIfExists(exportDirectory);
        }
      }
    },
  };
}
