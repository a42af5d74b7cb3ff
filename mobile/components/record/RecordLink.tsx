import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RecordTitle, type RecordTitleProps } from './RecordTitle';

/** A line in a section that opens a row. `children` are the buttons to its right. */
export function RecordLink({
  entity,
  row,
  subtitle,
  onPress,
  children,
}: PropsWithChildren<RecordTitleProps & { subtitle: string; onPress: () => void }>) {
  return (
    <HStack gap="none">
      <Touchable onPress={onPress} style={styles.link}>
        <RecordTitle entity={entity} row={row} variant="label" numberOfLines={2} />
        <AppText variant="caption" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Touchable>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
