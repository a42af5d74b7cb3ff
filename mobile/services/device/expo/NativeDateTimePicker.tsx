import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import type { DateTimePickerProps } from '../device';

function AndroidDateTimeDialog({ mode, initialValue, onConfirm, onCancel }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDateTimePicker({ mode, initialValue, onConfirm, onCancel }: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);
  return (
    <View style={styles.container}>
      <DateTimePicker
        mode={mode}
        value={value}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={colors.accent}
        onValueChange={(_event, newValue) => setValue(newValue)}
      />
      <View style={styles.buttons}>
        <Button title="Cancel" color={colors.textMuted} onPress={onCancel} />
        <Button title="Done" color={colors.accent} onPress={() => onConfirm(value)} />
      </View>
    </View>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimeDialog;

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});
