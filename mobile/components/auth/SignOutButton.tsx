import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAuth } from '@/hooks/useAuth';
import { usePendingCount } from '@/hooks/useSyncState';
import { formatCount } from '@/utils/format';

export function SignOutButton() {
  const { signOut } = useAuth();
  const pendingCount = usePendingCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    pendingCount > 0
      ? `You have ${formatCount(pendingCount, 'unsent change')}. Your work stays on this phone, but your team won’t see it until you sign in here again.`
      : 'You will need a connection to sign in and see your accounts again.';
  return (
    <>
      <Button variant="danger" label="Sign out" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={message}
          confirmButton={{ label: 'Sign out', onPress: signOut }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
