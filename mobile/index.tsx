import { registerRootComponent } from 'expo';
import { SERVER_URL } from '@/config';
import { createExpoDevice } from '@/services/device/expo/createExpoDevice';
import { Root } from './Root';

const device = createExpoDevice(SERVER_URL);

registerRootComponent(function App() {
  return <Root device={device} serverUrl={SERVER_URL} />;
});
