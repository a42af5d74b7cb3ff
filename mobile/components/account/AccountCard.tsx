import type { Account } from '@lotline/core';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Layout';
import { IconLine } from '@/components/ui/TextLines';
import { ACCOUNT_TYPE_LABELS } from '@/constants/labels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinDetails } from '@/utils/format';
import { AccountTitle } from './AccountTitle';

export function AccountCard({ account }: { account: Account }) {
  const navigation = useAppNavigation();
  const { id, type, address } = account;
  return (
    <Card onPress={() => navigation.navigate('AccountDetail', { id })}>
      <AccountTitle account={account} variant="heading" numberOfLines={2} />
      <HStack>
        <Badge {...ACCOUNT_TYPE_LABELS[type]} />
        <VStack isFlexible>
          <IconLine
            icon="location-outline"
            text={joinDetails(address?.city, address?.line1)}
            numberOfLines={1}
          />
        </VStack>
      </HStack>
    </Card>
  );
}
