import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import type { Tone } from '@/constants/theme';
import { usePressAction, type PressAction } from '@/hooks/usePressAction';
import { IconTile } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressAction;
  tone?: Tone;
  isRound?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'accent', isRound }: IconButtonProps) {
  const { isRunning, runAction } = usePressAction(onPress);
  return (
    <Touchable aria-label={label} disabled={isRunning} onPress={runAction} style={styles.target}>
      <IconTile name={icon} tone={tone} isRound={isRound} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
});
