import { formatAddress, type Address } from '@lotline/core';
import { use, useEffect, useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, type TextInputProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Field, type FieldProps } from '@/components/ui/form/Field';
import { FormScrollContext } from '@/components/ui/form/FormScreen';
import { InputBox } from '@/components/ui/InputBox';
import { HStack, VStack } from '@/components/ui/Layout';
import { SectionHeading } from '@/components/ui/SectionCard';
import { ErrorText, IconLine } from '@/components/ui/TextLines';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useAddressSuggestions } from '@/hooks/useAddresses';

type AddressPart = Exclude<keyof Address, 'lat' | 'lon'>;

const EMPTY_ADDRESS: Address = {
  line1: '',
  city: '',
  region: '',
  postcode: '',
  country: '',
  lat: null,
  lon: null,
};

export function AddressField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const [query, setQuery] = useState('');
  const { suggestions, hasFailed } = useAddressSuggestions(query);
  const address: Address = field.value ?? EMPTY_ADDRESS;

  // The suggestions appear under the street input, where the keyboard would cover them.
  const scrollRef = use(FormScrollContext);
  const offsetRef = useRef(0);
  const hasSuggestions = suggestions.length > 0;
  useEffect(() => {
    if (hasSuggestions) scrollRef?.current?.scrollTo({ y: offsetRef.current });
  }, [hasSuggestions, scrollRef]);

  function editPart(part: AddressPart, text: string) {
    // The coordinates belong to the address as it was picked.
    field.onChange({ ...address, [part]: text, lat: null, lon: null });
    if (part === 'line1') setQuery(text);
  }

  function pickSuggestion(suggestion: Address) {
    field.onChange(suggestion);
    setQuery('');
    Keyboard.dismiss();
  }

  function renderInput(
    part: AddressPart,
    partLabel: string,
    autoCapitalize: TextInputProps['autoCapitalize'],
  ) {
    return (
      <Field label={partLabel}>
        <InputBox
          aria-label={partLabel}
          value={address[part]}
          onChangeText={(text) => editPart(part, text)}
          autoCapitalize={autoCapitalize}
          autoCorrect={false}
        />
      </Field>
    );
  }

  return (
    <VStack gap="md" onLayout={({ nativeEvent }) => (offsetRef.current = nativeEvent.layout.y)}>
      <SectionHeading title={label} />
      {renderInput('line1', 'Street', 'words')}
      {hasSuggestions && (
        <Card style={styles.suggestions}>
          {suggestions.map((suggestion, index) => (
            <Touchable key={index} onPress={() => pickSuggestion(suggestion)}>
              <IconLine icon="location-outline" text={formatAddress(suggestion)} />
            </Touchable>
          ))}
        </Card>
      )}
      {hasFailed && (
        <AppText variant="caption">
          Suggestions need a connection. You can still type the address and save it.
        </AppText>
      )}
      <HStack isTopAligned>
        <VStack isFlexible>{renderInput('city', 'City', 'words')}</VStack>
        <VStack isFlexible>{renderInput('region', 'State', 'characters')}</VStack>
      </HStack>
      <HStack isTopAligned>
        <VStack isFlexible>{renderInput('postcode', 'Postcode', 'characters')}</VStack>
        <VStack isFlexible>{renderInput('country', 'Country', 'words')}</VStack>
      </HStack>
      {address.lat !== null && (
        <IconLine icon="checkmark-circle" text="Map position found" color={colors.accent} />
      )}
      <ErrorText message={fieldState.error?.message} />
    </VStack>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: spacing.xs, paddingVertical: spacing.xs } });
