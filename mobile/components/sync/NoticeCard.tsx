import type { FieldValues } from '@lotline/core';
import { useState, type PropsWithChildren } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Layout';
import { colors, type Tone } from '@/constants/theme';
import { useCopyText, useDescribeValues } from '@/hooks/useNotices';
import { formatForClipboard } from '@/utils/describeValues';

interface NoticeCardProps {
  title: string;
  subtitle?: string;
  explanation: string;
  tone: Tone;
}

/** The frame of one entry under Needs attention. */
export function NoticeCard({
  title,
  subtitle,
  explanation,
  tone,
  children,
}: PropsWithChildren<NoticeCardProps>) {
  return (
    <Card>
      <HStack gap="md">
        <IconTile name="alert-circle-outline" tone={tone} />
        <VStack gap="none" isFlexible>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle && <AppText variant="caption">{subtitle}</AppText>}
        </VStack>
      </HStack>
      <AppText color={colors.textSecondary}>{explanation}</AppText>
      {children}
    </Card>
  );
}

export function CopyValuesButton({ records }: { records: FieldValues[] }) {
  const describeValues = useDescribeValues();
  const copyText = useCopyText();
  const copyRecords = () =>
    copyText(records.map((values) => formatForClipboard(describeValues(values))).join('\n\n'));
  return <Button variant="outline" icon="copy-outline" label="Copy" onPress={copyRecords} />;
}

/** For text that exists nowhere else, so it asks first. */
export function DiscardButton({ onDiscard }: { onDiscard: () => Promise<void> }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="text" label="Discard" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this for good?"
          message="It is saved only on this phone. Copy anything you still need first."
          confirmButton={{ label: 'Discard for good', onPress: onDiscard }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
