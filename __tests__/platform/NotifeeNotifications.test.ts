import notifee, { EventType } from '@notifee/react-native';
import { NotifeeNotifications } from '../../src/platform/native/NotifeeNotifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {},
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: { TIMESTAMP: 0 },
}));

const REMINDER = {
  id: 'reminders:1',
  category: 'reminders',
  targetId: '1',
  title: 'Fix <b> & <i>',
  body: 'Due 6 Mar',
  time: 1_804_338_000_000,
};

async function scheduleReminder() {
  const library = {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getTriggerNotifications: jest.fn(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    requestPermission: jest.fn(),
  };
  Object.assign(notifee, library);
  const adapter = new NotifeeNotifications();
  await adapter.scheduleNotification(REMINDER, 'Reminders');
  const [notification, trigger] =
    library.createTriggerNotification.mock.lastCall;
  const emitBackgroundEvent = (type: EventType) =>
    library.onBackgroundEvent.mock.lastCall[0]({
      type,
      detail: { notification },
    });
  return { library, adapter, notification, trigger, emitBackgroundEvent };
}

test('schedules an inexact alarm', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toEqual({
    type: 0,
    timestamp: 1_804_338_000_000,
    alarmManager: { type: 1 },
  });
});

test('escapes the title, which Android renders as HTML', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.title).toBe('Fix &lt;b> &amp; &lt;i>');
});

test.each([
  ['reminders', [REMINDER]],
  ['schedules', []],
])(
  'lists the scheduled notifications of the category %s',
  async (category, expected) => {
    const { library, adapter, notification } = await scheduleReminder();
    library.getTriggerNotifications.mockResolvedValue([{ notification }]);

    expect(await adapter.listScheduled(category)).toEqual(expected);
  },
);

test('reports the press that started the app', async () => {
  const { library, adapter, notification } = await scheduleReminder();
  library.getInitialNotification.mockResolvedValue({ notification });

  const press = new Promise(resolve =>
    adapter.subscribeToPresses('reminders', resolve),
  );

  expect(await press).toEqual(REMINDER);
});

test('reports a press once when it is also the initial notification', async () => {
  const { library, adapter, notification, emitBackgroundEvent } =
    await scheduleReminder();
  library.getInitialNotification.mockResolvedValue({ notification });
  await emitBackgroundEvent(EventType.PRESS);
  const listener = jest.fn();

  adapter.subscribeToPresses('reminders', listener);
  await library.getInitialNotification();

  expect(listener.mock.calls).toEqual([[REMINDER]]);
});

test('reports a delivery in the background', async () => {
  const { adapter, emitBackgroundEvent } = await scheduleReminder();
  const listener = jest.fn();
  adapter.subscribeToDeliveries('reminders', listener);

  await emitBackgroundEvent(EventType.DELIVERED);

  expect(listener.mock.calls).toEqual([[REMINDER]]);
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
])(
  'authorizationStatus %i is %s',
  async (authorizationStatus, expectedStatus) => {
    const { library, adapter } = await scheduleReminder();
    library.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await adapter.requestPermission()).toBe(expectedStatus);
  },
);

test('rejects when the library refuses the trigger', async () => {
  const { library, adapter } = await scheduleReminder();
  library.createTriggerNotification.mockRejectedValue(
    new Error('timestamp must be in the future'),
  );

  await expect(
    adapter.scheduleNotification(REMINDER, 'Reminders'),
  ).rejects.toThrow('timestamp must be in the future');
});
