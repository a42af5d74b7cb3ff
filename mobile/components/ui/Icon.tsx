import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/labels';
import { colors, radii, tones, type Tone } from '@/constants/theme';

/** Decorative. The surrounding control or text carries the accessible name. */
export function Icon({
  name,
  size = 18,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  return <Ionicons name={name} size={size} color={color ?? colors.textMuted} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ name, tone, size = 38, isRound }: IconTileProps) {
  const { text, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.53)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.iconButton, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radii.pill },
});
