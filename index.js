import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import buildSettings from './buildSettings.json';
import { reconcileReminders } from './src/navigation/reconcileReminders';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createServices } from './src/services/createServices';
import { REMINDER_CATEGORY } from './src/services/reminders/ReminderService';
import { SCHEDULE_CATEGORY } from './src/services/triggers/ScheduleService';

const platform = createNativePlatform(buildSettings);

let servicesPromise = null;

// The app and Android's headless task can run in one process, and must share one database connection.
function loadServices() {
  servicesPromise ??= createServices(platform).catch(error => {
    servicesPromise = null;
    throw error;
  });
  return servicesPromise;
}

// Only the nearest reminders are scheduled, so each delivery frees a slot for another.
platform.notifications.subscribeToDeliveries(REMINDER_CATEGORY, async () =>
  reconcileReminders(await loadServices(), platform),
);

platform.notifications.subscribeToDeliveries(SCHEDULE_CATEGORY, async () => {
  const { scheduleService } = await loadServices();
  await scheduleService.runDueSchedules();
});

function Root() {
  return <App platform={platform} loadServices={loadServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
