import { formatAddress, type Address } from '@lotline/core';
import { IconLine } from '@/components/ui/TextLines';
import { Touchable } from '@/components/ui/Touchable';
import { tones } from '@/constants/theme';
import { useOpenDirections } from '@/hooks/useAddresses';
import { usePressAction } from '@/hooks/usePressAction';

export function AddressLink({ address }: { address: Address | null | undefined }) {
  const { runAction: openDirections } = usePressAction(useOpenDirections(address));
  const text = formatAddress(address);
  if (!text) return null;
  return (
    <Touchable aria-label={`Directions to ${text}`} onPress={openDirections}>
      <IconLine icon="navigate-outline" text={text} color={tones.blue.text} />
    </Touchable>
  );
}
