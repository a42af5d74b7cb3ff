import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { lazy } from 'react';
import type { Device } from '../device';
import { createDeviceEvents } from './events';
import { files } from './files';
import { links } from './links';
import { media } from './media';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { secrets } from './secrets';

export function createExpoDevice(serverUrl: string): Device {
  return {
    storage: AsyncStorage,
    secrets,
    events: createDeviceEvents(serverUrl),
    files,
    media,
    links,
    createId: randomUUID,
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    playSuccessHaptic() {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
    },
    DateTimePicker: NativeDateTimePicker,
    // Loaded on first use, because Expo Go does not include react-native-pdf's native code.
    PdfViewer: lazy(() => import('./NativePdfViewer')),
  };
}
