import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { colors } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import type { Notifier } from '../Notifier';

/** The drawable that the expo-notifications config plugin generates. */
const ANDROID_SMALL_ICON = 'notification_icon';

/** Call it while the entry file loads: notifee needs its background handler before any event. */
export function createNotifeeNotifier(): Notifier {
  let openListener: ((path: string) => void) | null = null;
  let unreportedPath: string | null = null;

  function reportOpened(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path !== 'string') return;
    if (openListener) openListener(path);
    else unreportedPath = path;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportOpened(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
  // iOS reports the tap that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then((initial) => reportOpened(initial?.notification))
      .catch(console.warn);
  }

  return {
    async getPermission() {
      // `status` is not used: Android reports `denied` before the first prompt.
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await createAndroidChannel();
      return (await requestPermissionsAsync()).granted;
    },

    async show({ kind, title, body, path }) {
      await notifee.displayNotification({
        // A later message from the same person replaces their earlier notification.
        id: [kind, path, title].join(':'),
        title: escapeNotificationText(title),
        body: escapeNotificationText(body),
        data: { path },
        android: {
          channelId: await createAndroidChannel(),
          smallIcon: ANDROID_SMALL_ICON,
          color: colors.brand,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default', threadId: path },
      });
    },

    onOpen(listener) {
      openListener = listener;
      if (unreportedPath) listener(unreportedPath);
      unreportedPath = null;
      return () => {
        openListener = null;
      };
    },
  };
}

/** Returns the channel id. The call is idempotent, and does nothing on iOS. */
function createAndroidChannel(): Promise<string> {
  return notifee.createChannel({
    id: 'default',
    name: i18n.t('push.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** notifee parses the title and body as HTML on Android, and the title is a member's name. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}
