/** A stand-in for the phone behind the Expo modules, built from their types. Tests set and read `phone`. */
import { AppState, Platform } from "react-native";

const fresh = () => ({
  permissions: {
    location: "granted",
    background: "granted",
    notifications: "granted",
  },
  /** What the person answers when asked about an undetermined permission. */
  answers: {
    location: "granted",
    background: "granted",
    notifications: "granted",
  },
  /** The permissions asked for, and the channel made, in order. */
  asked: [],
  /** Null makes a request for the current position hang. */
  position: { lat: 51.5, lng: -0.12 },
  lastKnown: null,
  watchers: new Set(),
  /** The options of the running background updates. */
  backgroundUpdates: undefined,
  shown: [],
  scheduled: new Map(),
  lastTap: null,
  tapListeners: new Set(),
  keychain: new Map(),
  opened: [],
  toasts: [],
  haptics: [],
  photo: undefined,
  picks: {},
  dialogs: [],
  appStateListeners: new Set(),
  /** Android's notification channels, by id. */
  channels: {},
  /** The sounds that are playing. */
  players: new Set(),
  screenLocks: new Set(),
  battery: { optimised: false, saver: false },
  refusesBackgroundUpdates: false,
});

export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());

const tasks = new Map();

const located = ({ lat, lng, ageMs = 0 }) => ({
  coords: { latitude: lat, longitude: lng },
  timestamp: Date.now() - ageMs,
});

/** Moves the phone, telling whoever watches its position. */
export function movePhone(point) {
  phone.position = point;
  phone.watchers.forEach((watcher) => watcher(located(point)));
}

/** Runs the background location task as the system would, with fixes oldest first. */
export async function deliverInBackground(...fixes) {
  const [task] = tasks.values();
  await task({ data: { locations: fixes.map(located) }, error: null });
}

export function tapNotification(request) {
  phone.lastTap = { notification: { request } };
  phone.tapListeners.forEach((listener) => listener(phone.lastTap));
}

const permission = (name) => async () => ({
  status: phone.permissions[name],
  granted: phone.permissions[name] === "granted",
  canAskAgain: phone.permissions[name] !== "denied",
});

const ask = (name) => async () => {
  if (phone.permissions[name] === "undetermined") {
    phone.asked.push(name);
    phone.permissions[name] = phone.answers[name];
  }
  return permission(name)();
};

const withLocation =
  (action) =>
  async (...args) => {
    if (phone.permissions.location !== "granted") {
      throw new Error("Not authorized to use location services");
    }
    return action(...args);
  };

const subscribe = (listeners, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const locationModule = {
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: permission("location"),
  requestForegroundPermissionsAsync: ask("location"),
  getBackgroundPermissionsAsync: permission("background"),
  requestBackgroundPermissionsAsync: ask("background"),
  getLastKnownPositionAsync: withLocation(({ maxAge }) =>
    phone.lastKnown && (phone.lastKnown.ageMs ?? 0) <= maxAge
      ? located(phone.lastKnown)
      : null,
  ),
  getCurrentPositionAsync: withLocation(() =>
    phone.position ? located(phone.position) : new Promise(() => {}),
  ),
  watchPositionAsync: withLocation((_, watcher) =>
    subscribe(phone.watchers, watcher),
  ),
  startLocationUpdatesAsync: withLocation((name, options) => {
    if (!tasks.has(name)) throw new Error(`Task ${name} is not defined`);
    const behind =
      Platform.OS === "android" && AppState.currentState !== "active";
    if (behind || phone.refusesBackgroundUpdates)
      throw new Error("Couldn't start the location updates");
    phone.backgroundUpdates = options;
  }),
  hasStartedLocationUpdatesAsync: async () => Boolean(phone.backgroundUpdates),
  stopLocationUpdatesAsync: async () => {
    if (!phone.backgroundUpdates) throw new Error("Task not found");
    phone.backgroundUpdates = undefined;
  },
};

export const taskManagerModule = {
  defineTask: (name, task) => tasks.set(name, task),
};

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  AndroidAudioUsage: { NOTIFICATION_RINGTONE: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (id, channel) => {
    phone.channels[id] = channel;
    if (!phone.asked.includes("channel")) phone.asked.push("channel");
  },
  getPermissionsAsync: permission("notifications"),
  requestPermissionsAsync: ask("notifications"),
  scheduleNotificationAsync: async (request) => {
    if (request.trigger?.seconds) {
      const firesAt = Date.now() + request.trigger.seconds * 1000;
      phone.scheduled.set(request.identifier, { ...request, firesAt });
    } else {
      phone.shown.push(request);
    }
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => phone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  dismissNotificationAsync: async (id) => {
    phone.shown = phone.shown.filter(({ identifier }) => identifier !== id);
  },
  dismissAllNotificationsAsync: async () => (phone.shown = []),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => (phone.lastTap = null),
  addNotificationResponseReceivedListener: (listener) =>
    subscribe(phone.tapListeners, listener),
};

export const audioModule = {
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => {
    const player = {
      play: () => phone.players.add(player),
      pause: () => phone.players.delete(player),
      remove: () => {},
    };
    return player;
  },
};

export const batteryModule = {
  isBatteryOptimizationEnabledAsync: async () => phone.battery.optimised,
  isLowPowerModeEnabledAsync: async () => phone.battery.saver,
};

export const intentLauncherModule = {
  ActivityAction: new Proxy(
    {},
    { get: (_, page) => `android.settings.${String(page)}` },
  ),
  startActivityAsync: async (page) => phone.opened.push(page),
};

export const keepAwakeModule = {
  activateKeepAwakeAsync: async (tag) => phone.screenLocks.add(tag),
  deactivateKeepAwake: async (tag) => phone.screenLocks.delete(tag),
};

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const linkingModule = {
  openURL: async (url) => phone.opened.push(url),
  openSettings: async () => phone.opened.push("settings"),
};

export const imagePickerModule = {
  launchImageLibraryAsync: async () =>
    phone.photo
      ? { canceled: false, assets: [{ base64: phone.photo }] }
      : { canceled: true, assets: null },
};

/** One of Android's dialogs. It answers with `phone.picks[kind]`, or is dismissed without one. */
export const pickerDialog = (kind) => ({
  open: async (options) => {
    phone.dialogs.push({ kind, ...options });
    const timestamp = phone.picks[kind];
    return timestamp === undefined
      ? { action: "dismissedAction" }
      : { action: `${kind}SetAction`, timestamp, utcOffset: 0 };
  },
});
