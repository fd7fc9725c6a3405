import { AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import { lightColors } from '../../theme/colors';
import type { ReminderNotification } from '../types';

/** The Android channel that MainApplication.kt creates with a name from the string resources. */
export const CHANNEL_ID = 'reminders';

/** Notifee parses Android notification text as HTML, and list names are user input. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function toNativeNotification(reminder: ReminderNotification): Notification {
  const title = Platform.OS === 'android' ? escapeHtml(reminder.title) : reminder.title;
  const body = Platform.OS === 'android' ? escapeHtml(reminder.body) : reminder.body;
  return {
    id: reminder.id,
    title,
    body,
    data: { listId: reminder.listId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightColors.accent,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default', threadId: reminder.listId },
  };
}

export function getListId(notification: Notification): string | null {
  const listId = notification.data?.listId;
  return typeof listId === 'string' ? listId : null;
}
