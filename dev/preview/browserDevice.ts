import type { Device } from '@/services/device/device';
import type { DeviceEvents, KeyValueStore } from '@/services/device/ports';
import { noop } from 'es-toolkit';
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import { BrowserDateTimePicker, BrowserPdfViewer } from './browserComponents';
import { browserFiles } from './browserFiles';
import { browserMedia } from './browserMedia';

// IndexedDB, because localStorage holds only about 5 MB.
const valueStore = createStore('lotline-storage', 'values');

const storage: KeyValueStore = {
  getAllKeys: () => keys<string>(valueStore),
  async multiGet(requestedKeys) {
    const values = await getMany<string>(requestedKeys, valueStore);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => set(key, value, valueStore),
  multiRemove: (removedKeys) => delMany(removedKeys, valueStore),
};

function subscribeToWindow(
  trueEventName: string,
  falseEventName: string,
  listener: (value: boolean) => void,
) {
  const abortController = new AbortController();
  const { signal } = abortController;
  addEventListener(trueEventName, () => listener(true), { signal });
  addEventListener(falseEventName, () => listener(false), { signal });
  return () => abortController.abort();
}

const events: DeviceEvents = {
  subscribeToNetwork: (listener) => subscribeToWindow('online', 'offline', listener),
  subscribeToForeground: (listener) => subscribeToWindow('focus', 'blur', listener),
};

/** Stand-ins for the phone's facilities. */
export const browserDevice: Device = {
  storage,
  events,
  files: browserFiles,
  media: browserMedia,
  secrets: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  links: {
    // The iOS link is an https address, which a browser can open.
    mapsPlatform: 'ios',
    canPlaceCalls: async () => !new URLSearchParams(location.search).has('tablet'),
    openUrl: async (url) => void open(url, '_blank', 'noopener'),
    openSettings: () => Promise.reject(new Error('Allow it in your browser’s site settings')),
  },
  createId: () => crypto.randomUUID(),
  copyText: (text) => navigator.clipboard.writeText(text),
  playSuccessHaptic: noop,
  DateTimePicker: BrowserDateTimePicker,
  PdfViewer: BrowserPdfViewer,
};
