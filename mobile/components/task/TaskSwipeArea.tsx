import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/Icon';
import { colors, radii, spacing } from '@/constants/theme';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 80;

/** Calls `onSwipe` after a swipe in either direction. */
export function TaskSwipeArea({
  isDone,
  onSwipe,
  children,
}: PropsWithChildren<{ isDone: boolean; onSwipe: () => void }>) {
  const offsetX = useSharedValue(0);
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    })
    .onEnd(({ translationX }, isSuccessful) => {
      'worklet';
      if (isSuccessful && Math.abs(translationX) >= SWIPE_DISTANCE) scheduleOnRN(onSwipe);
      offsetX.set(withTiming(0));
    });

  const icon = <Icon name={isDone ? 'arrow-undo' : 'checkmark'} size={28} color={colors.accent} />;
  return (
    <View>
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        {icon}
        {icon}
      </View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={cardStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
});
