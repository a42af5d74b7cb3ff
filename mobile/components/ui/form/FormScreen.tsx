import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInset } from '@/hooks/useScrollProps';
import type { SubmitForm } from '@/hooks/useSubmitForm';
import type { HeaderProps } from '../Header';
import { VStack } from '../Layout';
import { Screen } from '../Screen';
import { LeaveGuard } from './LeaveGuard';
import { SubmitButton } from './SubmitButton';

/** Lets a field scroll itself clear of the keyboard. */
export const FormScrollContext = createContext<RefObject<ScrollView | null> | undefined>(undefined);

interface FormScreenProps<Values extends FieldValues> extends HeaderProps {
  form: SubmitForm<Values>;
  submitLabel?: string;
  /** Leaves the screen after a successful submit. By default it goes back. */
  onSubmitted?: () => void;
}

export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel = 'Save',
  onSubmitted,
  children,
  ...headerProps
}: PropsWithChildren<FormScreenProps<Values>>) {
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const bottomInset = useBottomInset();
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });

  // Navigating from an effect lets the leave guard turn off first.
  const leaveScreen = useEffectEvent(() => (onSubmitted ? onSubmitted() : navigation.goBack()));
  useEffect(() => {
    if (isSubmitSuccessful) leaveScreen();
  }, [isSubmitSuccessful]);

  return (
    <Screen {...headerProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <FormScrollContext value={scrollRef}>{children}</FormScrollContext>
      </ScrollView>
      <VStack style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
        <SubmitButton form={form} label={submitLabel} />
      </VStack>
      <LeaveGuard hasUnsavedInput={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
});
