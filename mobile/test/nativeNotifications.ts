/**
 * A fake of the native side of expo-notifications. The library's JavaScript, its trigger parsing
 * included, runs unchanged on top of it. The behaviour follows the library's Kotlin and Swift source.
 */
import { Platform } from 'react-native';

const DEFAULT_ACTION_ID = 'expo.modules.notifications.actions.DEFAULT';
const RESPONSE_EVENT = 'onDidReceiveNotificationResponse';
const CHANNEL_IMPORTANCE_NONE = 2;

export interface NativeRequest {
  identifier: string;
  content: { title: string; body: string; [field: string]: unknown };
  trigger: { type: string; timestamp?: number; channelId?: string; delivery?: string } | null;
}

interface NativeResponse {
  actionIdentifier: string;
  notification: { date: number; request: NativeRequest };
}

type Listener = (response: NativeResponse) => void;

function createState() {
  return {
    permission: 'granted' as 'granted' | 'undetermined' | 'denied',
    /** What the user answers to the system prompt. A promise keeps the prompt open. */
    promptAnswer: 'granted' as 'granted' | 'denied' | Promise<'granted' | 'denied'>,
    promptCount: 0,
    exactAlarmsGranted: true,
    pushToken: null as string | null,
    channels: new Map<string, { id: string; name: string; importance: number }>(),
    categories: new Map<string, unknown[]>(),
    pending: new Map<string, NativeRequest>(),
    /** The pending requests that have a live alarm, and whether that alarm is exact. */
    alarms: new Map<string, { isExact: boolean }>(),
    delivered: new Map<string, NativeResponse['notification']>(),
    /** Requests whose date had passed when they were scheduled. */
    rejected: [] as NativeRequest[],
    lastResponse: null as NativeResponse | null,
  };
}

const state = createState();
const responseListeners = new Set<Listener>();

function cancelRequest(identifier: string) {
  state.pending.delete(identifier);
  state.alarms.delete(identifier);
}

function deliverRequest(request: NativeRequest) {
  cancelRequest(request.identifier);
  if (state.permission === 'granted') state.delivered.set(request.identifier, { date: Date.now(), request });
}

function scheduleRequest(request: NativeRequest) {
  const timestamp = request.trigger?.timestamp;
  if (timestamp === undefined) {
    deliverRequest(request);
  } else if (timestamp > Date.now()) {
    state.pending.set(request.identifier, request);
    state.alarms.set(request.identifier, { isExact: state.exactAlarmsGranted });
  } else {
    state.rejected.push(request);
    if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
    cancelRequest(request.identifier);
  }
}

function getPermissionResponse() {
  const { permission } = state;
  // Android 13+ has no undetermined status: a fresh install reports `denied`.
  const status = permission === 'undetermined' && Platform.OS === 'android' ? 'denied' : permission;
  return { status, granted: permission === 'granted', canAskAgain: permission !== 'denied' };
}

const nativeModules = {
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (
      identifier: string,
      content: NativeRequest['content'],
      trigger: NativeRequest['trigger'],
    ) => scheduleRequest({ identifier, content, trigger }),
    getAllScheduledNotificationsAsync: async () => [...state.pending.values()],
    cancelScheduledNotificationAsync: async (identifier: string) => cancelRequest(identifier),
    cancelAllScheduledNotificationsAsync: async () => [...state.pending.keys()].forEach(cancelRequest),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => [...state.delivered.values()],
    dismissNotificationAsync: async (identifier: string) => state.delivered.delete(identifier),
    dismissAllNotificationsAsync: async () => state.delivered.clear(),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => getPermissionResponse(),
    requestPermissionsAsync: async () => {
      state.promptCount += 1;
      state.permission = await state.promptAnswer;
      return getPermissionResponse();
    },
    getExactAlarmPermissionsAsync: async () => ({ granted: state.exactAlarmsGranted }),
    requestExactAlarmPermissionsAsync: async () => {
      state.exactAlarmsGranted = true;
      return { granted: true };
    },
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelsAsync: async () => [...state.channels.values()],
    setNotificationChannelAsync: async (id: string, channel: { name: string; importance: number }) => {
      const importance = state.channels.get(id)?.importance ?? channel.importance;
      state.channels.set(id, { ...channel, id, importance });
    },
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id: string, actions: unknown[]) => state.categories.set(id, actions),
  },
  ExpoNotificationsEmitter: {
    addListener: (eventName: string, listener: Listener) => {
      if (eventName === RESPONSE_EVENT) responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse: () => {
      state.lastResponse = null;
    },
  },
  ExpoPushTokenManager: {
    getDevicePushTokenAsync: async () => {
      if (state.pushToken === null) throw new Error('No push service is configured');
      return state.pushToken;
    },
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoBackgroundNotificationTasksModule: {},
  ExpoBadgeModule: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: {},
};

export const nativeNotifications = {
  state,

  /** Registers the fake where `requireNativeModule` looks modules up. */
  install() {
    Object.assign(globalThis.expo.modules, nativeModules);
  },

  reset() {
    Object.assign(state, createState());
  },

  /** Returns the pending requests whose identifier starts with `idPrefix`, earliest first. */
  getPendingRequests(idPrefix = ''): NativeRequest[] {
    return [...state.pending.values()]
      .filter((request) => request.identifier.startsWith(idPrefix))
      .sort((first, second) => (first.trigger?.timestamp ?? 0) - (second.trigger?.timestamp ?? 0));
  },

  getDeliveredRequests(): NativeRequest[] {
    return [...state.delivered.values()].map((notification) => notification.request);
  },

  /** Delivers every request that is due and has a live alarm, as the OS does with the app closed. */
  deliverDueRequests() {
    for (const request of state.pending.values()) {
      const isDue = (request.trigger?.timestamp ?? 0) <= Date.now();
      if (isDue && state.alarms.has(request.identifier)) deliverRequest(request);
    }
  },

  /** Android's force-stop: the alarms are lost and the requests stay listed. */
  dropAlarms() {
    state.alarms.clear();
  },

  blockChannel(id: string) {
    state.channels.set(id, { id, name: id, importance: CHANNEL_IMPORTANCE_NONE });
  },

  /** Taps a delivered notification, or its button `actionIdentifier`. */
  tapNotification(identifier: string, actionIdentifier = DEFAULT_ACTION_ID) {
    const notification = state.delivered.get(identifier);
    if (!notification) throw new Error(`Notification ${identifier} has not been delivered`);
    const response = { actionIdentifier, notification };
    state.lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  },
};
