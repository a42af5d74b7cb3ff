import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, floatingShadow, radii, sizes, spacing } from '@/constants/theme';
import type { ToastAction } from '@/utils/toast';
import { AppText } from './AppText';
import { HStack } from './Layout';
import { Touchable } from './Touchable';

function renderToast({
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>) {
  // The library keeps a hidden toast mounted, where a screen reader could still reach it.
  if (!isVisible) return null;
  const runAction = () => {
    hide();
    action?.onPress();
  };
  return (
    <HStack
      role="alert"
      aria-live="polite"
      gap="lg"
      style={[styles.toast, type === 'error' && styles.error]}
    >
      <AppText variant="label" color={colors.onAccent} style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable onPress={runAction}>
          <AppText variant="heading" color={colors.onAccent} style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </HStack>
  );
}

const toastConfig: ToastConfig = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const controlsHeight = bottom + sizes.tabBarMargin + sizes.tabBar + sizes.floatingButton;
  return (
    // A toast slides up from below. Unclipped, it would take taps meant for the tab bar or Save.
    <View style={[StyleSheet.absoluteFill, styles.host, { bottom: controlsHeight }]}>
      <Toast config={toastConfig} position="bottom" bottomOffset={spacing.xl} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentShade,
    boxShadow: floatingShadow,
  },
  error: { backgroundColor: colors.danger },
  message: { paddingVertical: spacing.md },
  action: { textDecorationLine: 'underline' },
});
