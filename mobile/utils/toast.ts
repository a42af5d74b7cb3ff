import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 6000;

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: message,
    props: { action },
    visibilityTime: action ? EXTENDED_DURATION_MS : DURATION_MS,
  });
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}

export function showErrorToast(error: unknown): void {
  Toast.show({
    type: 'error',
    text1: getErrorMessage(error),
    props: {},
    visibilityTime: EXTENDED_DURATION_MS,
  });
}
