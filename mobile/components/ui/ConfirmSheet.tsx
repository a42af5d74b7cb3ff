import { colors } from '@/constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { InlineErrorButton } from './InlineErrorButton';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmPromptProps {
  message: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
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
