import { newId } from '../../platform/ids';
import type {
  LocalNotification,
  NotificationEvent,
} from '../../platform/notification-types';
import { notifier } from '../../platform/notifications';
import { storage } from '../../platform/storage';

export type DevicePlatform = 'ios' | 'android' | 'web';

/** How a message reaches a person's phone. A push vendor would implement this. */
export type PushChannel = {
  registerDevice(userId: string, platform: DevicePlatform): Promise<string>;
  /** Resolves to whether a notification was shown. */
  send(
    toUserId: string,
    text: string,
    details?: Partial<Omit<LocalNotification, 'body'>>,
  ): Promise<boolean>;
  onReceive(handler: (event: NotificationEvent) => void): () => void;
};

type Device = {
  /** Who is signed in on this phone. */
  userId(): string | undefined;
  storeToken(device: {
    platform: DevicePlatform;
    token: string;
  }): Promise<unknown>;
};

/**
 * The channel without a vendor. The server's inbox carries a message to the
 * recipient's phone, and `send` shows it there as a local notification.
 */
export function localPushChannel(device: Device): PushChannel {
  return {
    async registerDevice(userId, platform) {
      const key = `deviceToken:${userId}`;
      const token = (await storage.getItem(key)) ?? newId();
      await storage.setItem(key, token);
      await device.storeToken({ platform, token });
      return token;
    },

    async send(toUserId, body, details) {
      const isAllowed = (await notifier.permission()) === 'granted';
      if (!isAllowed || toUserId !== device.userId()) return false;
      const plain = { id: newId(), title: 'Family Care', data: {} };
      return notifier.post({ ...plain, ...details, body }).then(
        () => true,
        () => false,
      );
    },

    onReceive: (handler) => notifier.listen(handler),
  };
}
