import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';
import { useServices } from '@/context/AppContext';
import { usePressAction } from './usePressAction';

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The height at the bottom of the screen that the home bar covers. A tab ends above it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}

/** Lets the last item scroll clear of the home bar and the floating button. */
export function useContentPadding() {
  return {
    padding: spacing.md,
    paddingBottom: useBottomInset() + sizes.floatingButton + spacing.xl,
  };
}

export function usePullToRefresh() {
  const { engine } = useServices();
  const { isRunning, runAction } = usePressAction(() => engine.requestSync());
  return { refreshing: isRunning, onRefresh: runAction };
}
