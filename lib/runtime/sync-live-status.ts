import { getActiveSession } from '@/lib/domain/session';

import { runBestEffort, type Runtime } from './runtime';
import { buildStatusSnapshot } from './status-snapshot';

/** Publishes the active session to the system surfaces. Idempotent, and never rejects. */
export function syncLiveStatus(runtime: Runtime): Promise<void> {
  return runtime.liveStatusQueue(async () => {
    const { automation, clock } = runtime.services;
    const { isLoaded, storageLock, sessions, settings } = runtime.store.getState();
    if (!automation || !isLoaded || storageLock) return;

    const { liveStatus } = automation;
    const session = getActiveSession(sessions);
    const snapshot = buildStatusSnapshot(runtime.i18n.t, session, settings, clock.getNowMs());
    await runBestEffort(runtime, 'Updating the live status', () =>
      session ? liveStatus.updateStatus(snapshot) : liveStatus.endStatus(snapshot),
    );
  });
}
