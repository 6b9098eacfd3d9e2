import { getActiveSession } from '@/lib/domain/session';
import type { Unsubscribe } from '@/lib/services/clock';

import { registerCommandHandler } from './automation-commands';
import { refreshPermissions } from './permissions';
import type { Runtime, RuntimeState } from './runtime';
import { retrySessionAddress } from './session-location';
import { loadState } from './storage-commands';
import { syncLiveStatus } from './sync-live-status';
import { syncReminders } from './sync-reminders';

function syncOutputs(runtime: Runtime): void {
  void syncReminders(runtime);
  void syncLiveStatus(runtime);
}

function haveSyncInputsChanged(state: RuntimeState, previous: RuntimeState): boolean {
  return (
    getActiveSession(state.sessions) !== getActiveSession(previous.sessions) ||
    state.settings !== previous.settings ||
    state.notificationPermission !== previous.notificationPermission ||
    state.storageLock !== previous.storageLock ||
    state.isLoaded !== previous.isLoaded
  );
}

async function handleForegroundChange(runtime: Runtime, isForeground: boolean): Promise<void> {
  if (isForeground === runtime.store.getState().isForeground) return;
  runtime.store.setState({ isForeground });
  if (!isForeground) return;

  const language = runtime.services.system.getLanguage();
  if (language !== runtime.i18n.language) await runtime.i18n.changeLanguage(language);
  await refreshPermissions(runtime);
  syncOutputs(runtime);
  await retrySessionAddress(runtime);
}

function requestTicketScreen({ store }: Runtime): void {
  store.setState((state) => ({ ticketRequestCount: state.ticketRequestCount + 1 }));
}

/** Loads the stored state and connects the runtime to the device. Returns the disconnection. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const { automation, notifier, system } = runtime.services;

  // Loading is the first task in the queue, so every command waits for it. Permissions are read
  // first because synchronization cancels all reminders while theirs is unknown.
  void runtime.stateQueue(async () => {
    await refreshPermissions(runtime);
    await loadState(runtime);
    if (runtime.store.getState().isForeground) void retrySessionAddress(runtime);
  });

  const subscriptions = [
    runtime.store.subscribe((state, previous) => {
      if (haveSyncInputsChanged(state, previous)) syncOutputs(runtime);
    }),
    system.addForegroundListener((isForeground) => {
      void handleForegroundChange(runtime, isForeground);
    }),
    system.addLinkListener(() => requestTicketScreen(runtime)),
    notifier.addReminderListener((event) => {
      syncOutputs(runtime);
      if (event === 'tapped') requestTicketScreen(runtime);
    }),
    automation && registerCommandHandler(runtime, automation.commandChannel),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}
