import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { getActiveSession } from '@/lib/domain/session';
import type { ActiveSession, EndedSession } from '@/lib/domain/types';
import type { Runtime, RuntimeState } from '@/lib/runtime/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext.');
  return runtime;
}

export function useRuntimeState<Value>(selector: (state: RuntimeState) => Value): Value {
  return useStore(useRuntime().store, selector);
}

export function useActiveSession(): ActiveSession | null {
  return useRuntimeState((state) => getActiveSession(state.sessions));
}

export function useEndedSession(sessionId: string): EndedSession | null {
  const session = useRuntimeState(({ sessions }) =>
    sessions.findLast(({ id }) => id === sessionId),
  );
  return session?.state === 'ended' ? session : null;
}
