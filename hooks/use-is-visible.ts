import { useIsFocused } from '@react-navigation/native';

import { useRuntimeState } from './use-runtime';

/** Returns whether the enclosing screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isForeground = useRuntimeState((state) => state.isForeground);
  return useIsFocused() && isForeground;
}
