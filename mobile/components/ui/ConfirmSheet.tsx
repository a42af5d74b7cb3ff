import { useState } from 'react';
import { colors } from '@/constants/theme';
import { getErrorMessage } from '@/utils/toast';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { ErrorText } from './TextLines';

interface ConfirmPromptProps {
  message: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
}

/** Shows its failure above itself. A toast would be hidden behind a sheet. */
export function InlineErrorButton(buttonProps: ButtonProps) {
  const [errorMessage, setErrorMessage] = useState<string>();
  return (
    <>
      <ErrorText message={errorMessage} />
      <Button {...buttonProps} onError={(error) => setErrorMessage(getErrorMessage(error))} />
    </>
  );
}

export function ConfirmPrompt({
  message,
  confirmButton,
  cancelLabel = 'Cancel',
  onClose,
}: ConfirmPromptProps) {
  return (
    <>
      <AppText color={colors.textSecondary}>{message}</AppText>
      <InlineErrorButton variant="danger" {...confirmButton} />
      <Button variant="text" label={cancelLabel} onPress={onClose} />
    </>
  );
}

export function ConfirmSheet({ title, ...promptProps }: SheetProps & ConfirmPromptProps) {
  return (
    <Sheet title={title} onClose={promptProps.onClose}>
      <ConfirmPrompt {...promptProps} />
    </Sheet>
  );
}
