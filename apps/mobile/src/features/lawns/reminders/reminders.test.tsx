import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLawn, deleteLawn, updateLawn } from '@/database/lawns';
import { getSettings } from '@/database/settings';
import { cancelReminders, replaceReminders } from '@/platform/reminders';
import { createTestServices } from '../../../../test/create-test-services';
import {
  getLastNotificationResponse,
  notificationCenter,
  requestPermissionsAsync,
} from '../../../../test/fake-notifications';
import { renderApp } from '../../../../test/render-app';

const CURRENT_TIME = new Date(2027, 2, 10, 12).getTime();

async function createServices(settings) {
  const services = await createTestServices(settings);
  return { ...services, clock: { ...services.clock, getTime: () => CURRENT_TIME } };
}

async function setReminderSwitch(value) {
  fireEvent(await screen.findByRole('switch'), 'valueChange', value);
}

function waitForReminderCount(count) {
  return waitFor(() => expect(notificationCenter.scheduled).toHaveLength(count));
}

beforeEach(() => {
  Object.assign(notificationCenter, { isPermissionGranted: true, scheduled: [] });
});

test('enabling asks for permission and schedules each month, and disabling cancels them', async () => {
  const services = await createServices();
  const { id } = await createLawn(services.database, {});
  await renderApp(services, `/lawns/${id}/plan`);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  await setReminderSwitch(true);
  await waitForReminderCount(11);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(notificationCenter.scheduled[0]).toMatchObject({
    content: { title: 'April jobs for your lawn', data: { url: `/lawns/${id}` } },
    trigger: { date: new Date(2027, 3, 1, 9).getTime() },
  });

  await setReminderSwitch(false);
  await waitForReminderCount(0);
});

test('a refused permission is explained and leaves reminders off', async () => {
  notificationCenter.isPermissionGranted = false;
  const services = await createServices();
  const { id } = await createLawn(services.database, {});
  await renderApp(services, `/lawns/${id}/plan`);
  await setReminderSwitch(true);

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(await getSettings(services.database)).toMatchObject({ remindersEnabled: false });
  expect(notificationCenter.scheduled).toEqual([]);
});

test('200 lawns share one reminder a month, scheduled at launch', async () => {
  const services = await createServices({ remindersEnabled: true });
  for (let index = 0; index < 200; index++) await createLawn(services.database, { name: `Client ${index}` });
  await renderApp(services);

  await waitForReminderCount(11);
  expect(notificationCenter.scheduled[0].content.title).toBe('April jobs for your 200 lawns');
});

test('the schedule follows the renaming and deletion of a lawn', async () => {
  const services = await createServices({ remindersEnabled: true });
  const { id } = await createLawn(services.database, {});
  await renderApp(services);
  await waitForReminderCount(11);

  await act(() => updateLawn(services.database, id, { name: 'Orchard' }));
  await waitFor(() => expect(notificationCenter.scheduled[10]?.content.body).toMatch(/^Orchard: /));
  await act(() => deleteLawn(services.database, id));
  await waitForReminderCount(0);
});

test('a cancellation during a reschedule leaves no reminder', async () => {
  const reminders = Array(12).fill({ time: CURRENT_TIME, title: 'Title', body: 'Body', url: '/lawns' });
  await Promise.all([replaceReminders(reminders), cancelReminders()]);
  expect(notificationCenter.scheduled).toEqual([]);
});

test('a pressed reminder opens its route, at launch and while the app runs', async () => {
  const createResponse = (url) => ({ notification: { request: { content: { data: { url } } } } });
  const services = await createServices();
  const { id } = await createLawn(services.database, { name: 'Orchard' });
  getLastNotificationResponse.mockReturnValueOnce(createResponse(`/lawns/${id}`));
  await renderApp(services);
  expect(await screen.findByRole('heading', { name: 'Orchard' })).toBeVisible();

  act(() => notificationCenter.responses.next(createResponse('/lawns')));

  expect(await screen.findByRole('button', { name: 'Add a lawn' })).toBeVisible();
});
