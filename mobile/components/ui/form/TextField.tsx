import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { InputAccessory, InputBox, type InputBoxProps } from '../InputBox';
import { Field, type FieldProps } from './Field';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> & InputBoxProps;

/** The value of an empty input is `null`, as in a row. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  isRequired,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} isRequired={isRequired} error={error?.message}>
      <InputBox
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={(text) => onChange(text || null)}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
) {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <InputAccessory
          icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
