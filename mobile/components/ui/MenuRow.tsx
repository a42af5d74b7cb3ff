import type { ReactNode } from 'react';
import type { IconName } from '@/constants/labels';
import type { Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { HStack, VStack } from './Layout';

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  onPress: () => void;
}

export function MenuRow({
  icon,
  tone = 'accent',
  title,
  subtitle,
  children,
  onPress,
}: MenuRowProps) {
  return (
    <Card onPress={onPress}>
      <HStack gap="md">
        <IconTile name={icon} tone={tone} size={42} />
        <VStack gap="xs" isFlexible>
          <AppText variant="heading">{title}</AppText>
          {subtitle && <AppText variant="caption">{subtitle}</AppText>}
          {children}
        </VStack>
        <Icon name="chevron-forward" />
      </HStack>
    </Card>
  );
}
