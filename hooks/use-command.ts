import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/lib/runtime/i18n';
import type { CommandResult } from '@/lib/runtime/state-change';

export interface CommandState {
  isPending: boolean;
  /** The localized reason for the last refusal, until the next command. */
  errorMessage: string | null;
  /** Tracks `command`, and calls `onSuccess` with its value when it succeeds. */
  trackCommand<Value>(
    command: Promise<CommandResult<Value>>,
    onSuccess?: (value: Value) => void,
  ): Promise<void>;
}

export function useCommand(): CommandState {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  const trackCommand: CommandState['trackCommand'] = async (command, onSuccess) => {
    setIsPending(true);
    setErrorCode(null);
    const result = await command;
    setIsPending(false);
    if (result.isSuccess) onSuccess?.(result.value);
    else setErrorCode(result.code);
  };

  return { isPending, errorMessage: errorCode && t(`errors.${errorCode}`), trackCommand };
}
