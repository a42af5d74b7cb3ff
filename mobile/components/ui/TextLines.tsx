import type { IconName } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { HStack, VStack } from './Layout';

interface IconLineProps {
  icon: IconName;
  text: string | null | undefined;
  color?: string;
  numberOfLines?: number;
}

/** Renders nothing without `text`. */
export function IconLine({ icon, text, color, numberOfLines }: IconLineProps) {
  if (!text) return null;
  return (
    <HStack>
      <Icon name={icon} size={16} color={color} />
      <AppText color={color ?? colors.textSecondary} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </HStack>
  );
}

/** Renders nothing without `text`. */
export function LabeledText({ label, text }: { label: string; text: string | null | undefined }) {
  if (!text) return null;
  return (
    <VStack gap="none">
      <AppText variant="caption">{label}</AppText>
      <AppText selectable>{text}</AppText>
    </VStack>
  );
}

export function ErrorText({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="label" color={colors.danger}>
      {message}
    </AppText>
  );
}
