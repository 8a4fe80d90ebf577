import type { HostInstance } from 'react-native';

import type { NotificationAdapter } from './notificationAdapter';

export type TokenStore = {
  load: () => Promise<string | null>;
  save: (token: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type SocketAdapter = {
  /** Opens a WebSocket that is authenticated with `token`. */
  open: (url: string, token: string) => WebSocket;
};

export type PickedPhoto = {
  previewUri: string;
  /** The value to append to a `FormData`. */
  formPart: Blob | { uri: string; name: string; type: string };
};

export type PhotoAdapter = {
  /** Resolves to `null` when the user cancels. */
  pick: () => Promise<PickedPhoto | null>;
};

type ScreenReaderAdapter = {
  /** Moves the focus of VoiceOver or TalkBack to `view`. */
  focusView: (view: HostInstance) => void;
};

type SharingAdapter = {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
};

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export type DeviceAdapters = {
  tokenStore: TokenStore;
  notifications: NotificationAdapter;
  socket: SocketAdapter;
  photos: PhotoAdapter;
  screenReader: ScreenReaderAdapter;
  sharing: SharingAdapter;
};
