import { getRowTitle, normalizeSearchText, parseSearchTerms, type AnyRow } from '@lotline/core';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SearchBox } from './InputBox';
import { VStack } from './Layout';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

const MIN_SEARCHABLE_ROW_COUNT = 9;
const MAX_VISIBLE_ROW_COUNT = 30;

interface RowPickerSheetProps extends SheetProps {
  rows: readonly AnyRow[];
  selectedId: string | null;
  /** Adds a first option that selects `null`. */
  noneLabel?: string;
  onSelect: (id: string | null) => void;
}

export function RowPickerSheet({
  title,
  rows,
  selectedId,
  noneLabel,
  onSelect,
  onClose,
}: RowPickerSheetProps) {
  const [query, setQuery] = useState('');
  const terms = parseSearchTerms(useDeferredValue(query));
  const matches = rows.filter((row) =>
    terms.every((term) => normalizeSearchText(getRowTitle(row)).includes(term)),
  );

  function renderOption(id: string | null, label: string) {
    const selectOption = () => {
      onSelect(id);
      onClose();
    };
    return (
      <Touchable
        key={id}
        role="radio"
        aria-checked={id === selectedId}
        onPress={selectOption}
        style={styles.option}
      >
        <VStack isFlexible>
          <AppText variant={id === selectedId ? 'label' : 'body'}>{label}</AppText>
        </VStack>
        {id === selectedId && <Icon name="checkmark-circle" size={22} color={colors.accent} />}
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {rows.length >= MIN_SEARCHABLE_ROW_COUNT && (
        <SearchBox label="Search" value={query} onChangeText={setQuery} />
      )}
      <View role="radiogroup" aria-label={title}>
        {noneLabel && renderOption(null, noneLabel)}
        {matches
          .slice(0, MAX_VISIBLE_ROW_COUNT)
          .map((row) => renderOption(row.id, getRowTitle(row)))}
      </View>
      {matches.length === 0 && (
        <AppText variant="caption" isCentered>
          Nothing matches.
        </AppText>
      )}
      {matches.length > MAX_VISIBLE_ROW_COUNT && (
        <AppText variant="caption" isCentered>
          Search to find the rest.
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
});
