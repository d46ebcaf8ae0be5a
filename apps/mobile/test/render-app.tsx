import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Alert } from 'react-native';
import { AppProviders } from '@/shell/app-providers';

/** Renders every route with `services`. It switches Jest to fake timers. Render again to simulate a restart. */
export async function renderApp(services, initialUrl = '/') {
  const view = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await screen.findAllByRole('heading');
  return view;
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(title) {
  await userEvent.press(await screen.findByLabelText(new RegExp(`^${title}, tab`)));
}

/** Presses a button of the latest system alert, and returns the alert's title and message. */
export async function pressAlertButton(label) {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [title, message, buttons] = Alert.alert.mock.lastCall;
  Alert.alert.mockClear();
  await act(async () => buttons.find(({ text }) => text === label).onPress());
  return { title, message };
}
