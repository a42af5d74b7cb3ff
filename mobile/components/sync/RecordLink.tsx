import { getRowTitle, type AnyRow, type Entity } from '@lotline/core';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { PendingMark } from './PendingMark';

interface RecordTitleProps {
  entity: Entity;
  row: AnyRow;
  variant?: 'title' | 'heading' | 'label';
  numberOfLines?: number;
}

/** A row's name, with a mark while it has unsent changes. */
export function RecordTitle({ entity, row, variant = 'title', numberOfLines }: RecordTitleProps) {
  return (
    <HStack>
      <AppText variant={variant} numberOfLines={numberOfLines}>
        {getRowTitle(row)}
      </AppText>
      <PendingMark entity={entity} id={row.id} />
    </HStack>
  );
}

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
