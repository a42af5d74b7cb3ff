import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { VStack } from '@/components/ui/Layout';
import { colors, radii } from '@/constants/theme';

/** Calls `onSwipe` after a swipe in either direction. */
export function TaskSwipeArea({
  isDone,
  onSwipe,
  children,
}: PropsWithChildren<{ isDone: boolean; onSwipe: () => void }>) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function finishSwipe() {
    // The list reuses this view for other tasks.
    swipeableRef.current?.reset();
    onSwipe();
  }

  const renderAction = () => (
    <VStack aria-hidden gap="none" style={styles.action}>
      <Icon name={isDone ? 'arrow-undo' : 'checkmark'} size={24} color={colors.accent} />
      <AppText variant="badge" color={colors.accent}>
        {isDone ? 'Reopen' : 'Complete'}
      </AppText>
    </VStack>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={renderAction}
      renderRightActions={renderAction}
      onSwipeableWillOpen={finishSwipe}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card, backgroundColor: colors.accentTint },
  action: { width: 130, alignItems: 'center', justifyContent: 'center' },
});
