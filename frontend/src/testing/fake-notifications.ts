/** Stands in for expo-notifications, following its types and the limits in its source. */
export const phone = {
  status: 'granted',
  canAskAgain: true,
  /** What the person answers when asked. */
  answer: 'granted',
  hasChannel: false,
  pending: new Map(),
  shown: new Map(),
  launchedBy: null,
  tapListeners: new Set<(response) => void>(),

  reset() {
    Object.assign(phone, { status: 'granted', answer: 'granted' });
    Object.assign(phone, { canAskAgain: true, launchedBy: null });
    phone.pending.clear();
    phone.shown.clear();
    scheduleNotificationAsync.mockClear();
  },

  ring(id) {
    phone.shown.set(id, phone.pending.get(id));
    phone.pending.delete(id);
  },

  tap(id) {
    const response = { notification: { request: phone.shown.get(id) } };
    phone.shown.delete(id);
    phone.tapListeners.forEach((listener) => listener(response));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = () => {};

export async function setNotificationChannelAsync() {
  phone.hasChannel = true;
}

export async function getPermissionsAsync() {
  return { status: phone.status, canAskAgain: phone.canAskAgain };
}

export async function requestPermissionsAsync() {
  if (phone.canAskAgain) phone.status = phone.answer;
  phone.canAskAgain = phone.status === 'granted';
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const { identifier, trigger } = request;
  if (trigger?.date - Date.now() < 1000) throw new Error('Too soon.');
  (trigger?.date ? phone.pending : phone.shown).set(identifier, request);
  if (phone.pending.size > 64) throw new Error('Over the limit of iOS.');
  return identifier;
});

export async function getAllScheduledNotificationsAsync() {
  return [...phone.pending.values()];
}

export async function getPresentedNotificationsAsync() {
  return [...phone.shown.values()].map((request) => ({ request }));
}

export async function cancelScheduledNotificationAsync(id) {
  phone.pending.delete(id);
}

export async function dismissNotificationAsync(id) {
  phone.shown.delete(id);
}

export function addNotificationResponseReceivedListener(listener) {
  phone.tapListeners.add(listener);
  return { remove: () => phone.tapListeners.delete(listener) };
}

export const addNotificationReceivedListener = () => ({ remove() {} });
export const getLastNotificationResponse = () => phone.launchedBy;

export function clearLastNotificationResponse() {
  phone.launchedBy = null;
}
