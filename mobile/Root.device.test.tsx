import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { Modal } from 'react-native';
import { createExpoDevice } from '@/services/device/expo/createExpoDevice';
import { Root } from './Root';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-secure-store');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
// Every request fails, as it does without a signal.
jest.mock('axios', () => ({
  create: () => ({ request: () => Promise.reject(new Error('Network Error')) }),
  isAxiosError: () => true,
}));

const SERVER_URL = 'https://crm.example';
const member = {
  id: '00000000-0000-4000-8000-000000000001',
  companyId: '00000000-0000-4000-8000-000000000002',
  role: 'member',
};

configure({ asyncUtilTimeout: 30_000 });

function renderApp() {
  render(<Root device={createExpoDevice(SERVER_URL)} serverUrl={SERVER_URL} />);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  getItemAsync.mockResolvedValue(
    JSON.stringify({ serverUrl: SERVER_URL, email: 'sam@example.com', token: 'token', member }),
  );
});

test('without a token in the secure store the app opens at sign-in', async () => {
  getItemAsync.mockResolvedValue(null);
  renderApp();
  expect(await screen.findByText('Welcome back')).toBeVisible();
});

test('a lead saved offline is still queued after a restart', async () => {
  renderApp();
  await pressButton('Add account');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Oak Ridge HOA');
  await pressButton('Save');
  await screen.findByText('Convert to customer');
  screen.unmount();

  renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  expect(await screen.findByText(/^1 pending change/)).toBeVisible();
});

test('the system’s back action closes a sheet', async () => {
  renderApp();
  await pressButton('Filters');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Filter by status')).toBeNull();
});
