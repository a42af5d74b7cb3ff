import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { IconName } from '@/constants/labels';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { VStack } from './Layout';
import { Touchable } from './Touchable';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  accessory?: ReactNode;
  hasError?: boolean;
}

export function InputBox({ icon, accessory, hasError, ...inputProps }: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

export function InputAccessory({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.accessory}>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

export function SearchBox({
  label,
  value,
  onChangeText,
}: {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}) {
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        value !== '' && (
          <InputAccessory
            icon="close-circle"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

interface PickerBoxProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** A button that looks like an input. */
export function PickerBox({ label, text, placeholder, icon, onPress }: PickerBoxProps) {
  return (
    <Touchable aria-label={`${label}: ${text || placeholder}`} onPress={onPress} style={styles.box}>
      <VStack isFlexible>
        <AppText color={text ? colors.text : colors.textMuted} numberOfLines={2}>
          {text || placeholder}
        </AppText>
      </VStack>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 13,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 110, maxHeight: 220, textAlignVertical: 'top' },
  accessory: { alignItems: 'center', marginRight: -spacing.md },
});
