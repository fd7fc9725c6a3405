/** AsyncStorage keys of the values that belong to the installation, not to an account. */
export const STORAGE_KEYS = {
  hasWrittenToken: 'device:hasWrittenToken',
  hasRequestedNotifications: 'device:hasRequestedNotifications',
  pushToken: 'device:pushToken',
  submittedNotificationIds: 'device:submittedNotificationIds',
} as const;
