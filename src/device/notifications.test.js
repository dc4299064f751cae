import notifee, {AlarmType, AndroidNotificationSetting, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotificationAdapter} from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const route = {name: 'Timeline', params: {eventId: 'e'}};
const notification = {id: 'n', category: 'upcoming', title: 'Ceremony', body: '<b>', route};

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test('a press before the subscription is delivered on subscribing', async () => {
  const adapter = createNotificationAdapter();
  await adapter.showNotification(notification);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({
    type: EventType.PRESS,
    detail: {notification: notifee.displayNotification.mock.lastCall[0]},
  });
  const listener = jest.fn();

  adapter.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledWith(route);
});

test('markup is escaped where the system would render it', async () => {
  await createNotificationAdapter().showNotification(notification);

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.OS === 'android' ? '&lt;b>' : '<b>',
  );
});

test('without the alarm permission, an inexact alarm is scheduled', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    android: {alarm: AndroidNotificationSetting.DISABLED},
  });

  await createNotificationAdapter().replaceScheduledNotifications([
    {...notification, firesAt: Date.now() + 60_000},
  ]);

  expect(notifee.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
});
