import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {renderApp} from '../support/renderApp';
import {openTab} from '../support/screenActions';

const SATURDAY = new Date(2027, 0, 9, 15).getTime();

async function enableReminders(options) {
  const app = await renderApp({
    isPro: true,
    time: SATURDAY,
    assets: [{fileName: 'concert.mp4', type: 'video', bytes: 300e6}],
    prepare: ({services}) => services.scan.runScan(),
    ...options,
  });
  await openTab('Settings');
  fireEvent.press(
    await screen.findByRole('switch', {name: /Weekly cleanup reminder/}),
  );
  return app;
}

async function closeApp(app) {
  await waitFor(() =>
    expect(app.controls.getState().pendingReminder).not.toBeNull(),
  );
  await act(() => app.kill());
  screen.unmount();
}

async function runSchedulerAfterDays(app, dayCounts) {
  for (const dayCount of dayCounts) {
    app.controls.advanceTime(dayCount * millisecondsInDay);
    await app.runBackgroundTask();
  }
}

test('shows one notification when the scheduler runs twice within 7 days', async () => {
  const app = await enableReminders();
  await closeApp(app);
  await runSchedulerAfterDays(app, [1, 6]);
  expect(app.controls.getState().deliveredNotifications).toHaveLength(1);
});

test('shows the next notification a week later with the app closed', async () => {
  const app = await enableReminders();
  await closeApp(app);
  await runSchedulerAfterDays(app, [1, 7]);
  expect(app.controls.getState().deliveredNotifications).toHaveLength(2);
});

test('shows the toggle as blocked when notifications are denied', async () => {
  await enableReminders({notificationAccess: 'denied'});
  expect(await screen.findByText(/^Blocked/)).toBeOnTheScreen();
});
