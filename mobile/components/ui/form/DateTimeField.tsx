import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDevice } from '@/context/AppContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDay, formatTime, hasTimeOfDay } from '@/utils/format';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { PickerBox } from '../InputBox';
import { HStack, VStack } from '../Layout';
import { Field, type FieldProps } from './Field';

const SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'Next week', dayCount: 7 },
];

/** Without `timeOfDay` the result is the end of `day`. */
function combineDateTime(day: Date | number, timeOfDay: Date | undefined): number {
  if (!timeOfDay) return endOfDay(day).getTime();
  return set(day, {
    hours: timeOfDay.getHours(),
    minutes: timeOfDay.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}

/** Unless `isRequired`, both the date and the time of day can be left out. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  isRequired,
}: FieldProps<Values>) {
  const { DateTimePicker } = useDevice();
  const now = useCurrentTime();
  const { field, fieldState } = useController({ control, name });
  const [pickerMode, setPickerMode] = useState<'date' | 'time'>();
  const value: number | null = field.value ?? null;
  const day = value ?? now;
  const timeOfDay = value !== null && hasTimeOfDay(value) ? new Date(value) : undefined;

  function openPicker(mode: 'date' | 'time') {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function confirmPicker(picked: Date) {
    field.onChange(
      pickerMode === 'date' ? combineDateTime(picked, timeOfDay) : combineDateTime(day, picked),
    );
    setPickerMode(undefined);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <HStack>
        <VStack isFlexible>
          <PickerBox
            label="Date"
            text={value === null ? undefined : formatDay(value, now)}
            placeholder="No date"
            icon="calendar-outline"
            onPress={() => openPicker('date')}
          />
        </VStack>
        <VStack isFlexible>
          <PickerBox
            label="Time"
            text={timeOfDay && formatTime(day)}
            placeholder="Any time"
            icon="time-outline"
            onPress={() => openPicker('time')}
          />
        </VStack>
      </HStack>
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          initialValue={pickerMode === 'date' ? new Date(day) : (timeOfDay ?? new Date(now))}
          onConfirm={confirmPicker}
          onCancel={() => setPickerMode(undefined)}
        />
      )}
      {!isRequired && (
        <ChipGroup label={label}>
          {SHORTCUTS.map((shortcut) => {
            const shortcutDay = addDays(now, shortcut.dayCount);
            return (
              <Chip
                key={shortcut.label}
                label={shortcut.label}
                isSelected={value !== null && isSameDay(value, shortcutDay)}
                onPress={() => field.onChange(combineDateTime(shortcutDay, timeOfDay))}
              />
            );
          })}
          <Chip label="None" isSelected={value === null} onPress={() => field.onChange(null)} />
        </ChipGroup>
      )}
      {!isRequired && timeOfDay && (
        <Button
          variant="text"
          label="Remove the time"
          onPress={() => field.onChange(combineDateTime(day, undefined))}
        />
      )}
    </Field>
  );
}
