import { useState } from 'react';
import { showErrorToast } from '@/utils/toast';

export type PressAction = () => void | Promise<unknown>;

/** Tracks an asynchronous `action` while it runs, and reports its failure to `onError`. */
export function usePressAction(
  action: PressAction | undefined,
  onError: (error: unknown) => void = showErrorToast,
) {
  const [isRunning, setIsRunning] = useState(false);

  function runAction() {
    const result = action?.();
    if (!result) return;
    setIsRunning(true);
    result.catch(onError).finally(() => setIsRunning(false));
  }

  return { isRunning, runAction };
}
