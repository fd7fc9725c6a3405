import type { ComponentType, RefObject } from 'react';
import type { ViewInstance } from 'react-native';

export type Unsubscribe = () => void;

/** Secure storage for the session token. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface ReminderNotification {
  /** The reminder's id, which is also the notification's id. */
  id: string;
  listId: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends ReminderNotification {
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushGateway {
  /** Reads the permission without prompting. */
  getPermission(): Promise<NotificationPermission>;
  /** Prompts for permission if needed. Resolves to the device's stable push token, or to null when denied. */
  register(): Promise<string | null>;
  /** Makes `notifications` the complete set of pending notifications. Past timestamps are skipped. */
  scheduleNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Shows `notification` now, unless this device has already shown its id, on schedule or through this method. */
  showNotification(notification: ReminderNotification): Promise<void>;
  /** Removes the pending and the displayed notifications of one list. */
  cancelListNotifications(listId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports each pressed notification once, including the one that launched the app. */
  subscribeToPresses(listener: (listId: string) => void): Unsubscribe;
}

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  /** Reads the camera permission without prompting. */
  isCameraGranted(): Promise<boolean>;
  requestCamera(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
}

/** A camera view that fills its parent and reports the text of each QR code. */
export interface QrScannerProps {
  onScan(text: string): void;
}

/** An inline calendar date control. Dates are ISO strings such as `2027-03-06`. */
export interface DatePickerProps {
  value: string;
  onChange(value: string): void;
  locale: string;
  isDark: boolean;
  accessibilityLabel: string;
}

export interface Clipboard {
  /** Prompts on iOS, so call it only in response to a tap. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** The system share action. Both methods also resolve when the user cancels. */
export interface SystemShare {
  shareText(text: string): Promise<void>;
  shareJsonFile(file: { name: string; content: string }): Promise<void>;
}

export interface ViewCapture {
  /** Renders `view` to a PNG that is `pixelWidth` × `pixelHeight` pixels and resolves to its URI. */
  captureView(
    view: RefObject<ViewInstance | null>,
    size: { pixelWidth: number; pixelHeight: number },
  ): Promise<string>;
}

export interface PhotoLibrary {
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  byteCount: number;
  /** The value to append to a multipart `FormData`. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export type PhotoPickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

/** What other apps send to Wishbow. Each method also reports, once, the content that launched the app. */
export interface IncomingContent {
  /** URLs that open the app. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** Text from the system share sheet. */
  subscribeToShares(listener: (text: string) => void): Unsubscribe;
}

/** The system browser session for OpenID Connect sign-in. */
export interface AuthBrowser {
  redirectUri: string;
  /** Resolves to the URL under `redirectUri` that ended the session, or to null when the user cancels. */
  openAuthSession(url: string): Promise<string | null>;
}

export interface SplashScreen {
  hideSplash(): Promise<void>;
}

/** The features that need native code. The entry point passes an implementation to `App`. */
export interface DeviceServices {
  tokenStore: TokenStore;
  pushGateway: PushGateway;
  permissions: Permissions;
  QrScanner: ComponentType<QrScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  clipboard: Clipboard;
  systemShare: SystemShare;
  viewCapture: ViewCapture;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  incomingContent: IncomingContent;
  authBrowser: AuthBrowser;
  splashScreen: SplashScreen;
}
