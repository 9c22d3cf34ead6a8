// A notification centre in memory, with notifee's own enums and its own checks of what it is given.
const validateNotification = require('@notifee/react-native/dist/validators/validateNotification').default;
const validateTrigger = require('@notifee/react-native/dist/validators/validateTrigger').default;

const { device } = require('./device');

const enums = Object.assign(
  {},
  ...['Notification', 'NotificationAndroid', 'Trigger'].map((name) =>
    require(`@notifee/react-native/dist/types/${name}`),
  ),
);
const centre = () => device.notifications;

const settings = async () => ({
  authorizationStatus: enums.AuthorizationStatus[centre().allowed ? 'AUTHORIZED' : 'DENIED'],
  android: { alarm: enums.AndroidNotificationSetting[centre().exactAlarms ? 'ENABLED' : 'DISABLED'] },
});

const notifee = {
  requestPermission: settings,
  getNotificationSettings: settings,
  createChannel: async ({ id }) => id,
  async createTriggerNotification(notification, trigger) {
    validateNotification(notification);
    validateTrigger(trigger);
    centre().triggers.set(notification.id, { notification, trigger });
  },
  cancelTriggerNotification: async (id) => void centre().triggers.delete(id),
  getInitialNotification: async () => centre().launchedBy && { notification: centre().launchedBy },
  onBackgroundEvent() {},
  onForegroundEvent(observer) {
    centre().tap = (notification) => observer({ type: enums.EventType.PRESS, detail: { notification } });
    if (centre().launchedBy && require('react-native').Platform.OS === 'ios') centre().tap(centre().launchedBy);
  },
};

module.exports = { ...enums, __esModule: true, default: notifee };
