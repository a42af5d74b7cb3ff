import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before any navigation removes a screen that has unsaved input. */
export function LeaveGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const closeSheet = () => setBlockedAction(undefined);
  const discardInput = () => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmButton={{ label: 'Discard', onPress: discardInput }}
      cancelLabel="Keep editing"
      onClose={closeSheet}
    />
  );
}
