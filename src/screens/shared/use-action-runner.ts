import { useCallback } from 'react';

import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/components/toast';
import { strings } from '../../ui/strings';

/** Returns `runAction`, which logs the rejection of a user's action and shows it as a toast. */
export function useActionRunner(): (action: Promise<unknown>, failureMessage?: string) => void {
  const { logError } = useServices();

  return useCallback(
    (action, failureMessage = strings.common.actionFailed) => {
      action.catch((error: unknown) => {
        logError('user action failed', error);
        showToast({ tone: 'error', message: failureMessage });
      });
    },
    [logError],
  );
}
