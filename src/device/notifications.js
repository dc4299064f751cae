import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {colors} from '../theme';

const CHANNEL_NAMES_BY_CATEGORY = {
  messages: 'Messages',
  timeline: 'Timeline changes',
  documents: 'Documents',
  briefs: 'Briefs',
  upcoming: 'Upcoming moments',
};

/** Android renders a notification's text as HTML. */
function escapeText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function toNativeNotification({id, category, title, body, route}) {
  await notifee.createChannel({
    id: category,
    name: CHANNEL_NAMES_BY_CATEGORY[category],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {route: JSON.stringify(route)},
    android: {
      channelId: category,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function getPermissions() {
  const {authorizationStatus, android} = await notifee.getNotificationSettings();
  return {
    isDenied: authorizationStatus === AuthorizationStatus.DENIED,
    allowsExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function replaceScheduledNotifications(notifications) {
  const {allowsExactAlarms} = await getPermissions();
  // Without the permission, an exact alarm silently schedules nothing.
  const alarmManager = {
    type: allowsExactAlarms
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  };

  await notifee.cancelTriggerNotifications();
  for (const notification of notifications) {
    const nativeNotification = await toNativeNotification(notification);
    // Notifee throws for a timestamp that has passed during this loop.
    if (notification.firesAt > Date.now()) {
      await notifee.createTriggerNotification(nativeNotification, {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.firesAt,
        alarmManager,
      });
    }
  }
}

/** Call this once, outside React: Notifee requires its background handler at start-up. */
export function createNotificationAdapter() {
  let pressListener = null;
  let unhandledRoute = null;

  function reportPress(notification) {
    const route = JSON.parse(notification.data.route);
    if (pressListener) {
      pressListener(route);
    } else {
      unhandledRoute = route;
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => initial && reportPress(initial.notification));
  }

  /** A press from before the subscription, as on a cold start, is delivered at once. */
  function subscribeToPresses(listener) {
    pressListener = listener;
    if (unhandledRoute) {
      listener(unhandledRoute);
      unhandledRoute = null;
    }
    return () => {
      pressListener = null;
    };
  }

  return {
    getPermissions,
    requestPermission: () => notifee.requestPermission(),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    showNotification: async notification =>
      notifee.displayNotification(await toNativeNotification(notification)),
    replaceScheduledNotifications,
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses,
  };
}
