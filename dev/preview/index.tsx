import { SERVER_URL } from '@/config';
import { Root } from '@/Root';
import { registerRootComponent } from 'expo';
import { browserDevice } from './browserDevice';
import { ignoreClicksAfterDrag } from './ignoreClicksAfterDrag';
import './frame.css';

// `?server=` points one build of the preview at any server.
const serverUrl = new URLSearchParams(location.search).get('server') ?? SERVER_URL;

ignoreClicksAfterDrag();

registerRootComponent(function Preview() {
  return <Root device={browserDevice} serverUrl={serverUrl} />;
});
