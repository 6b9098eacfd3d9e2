import { createFailure, createSuccess } from '@/lib/domain/result';
import { getActiveSession } from '@/lib/domain/session';
import { SECOND_MS } from '@/lib/domain/time';
import type { Session } from '@/lib/domain/types';
import { isDeviceAllowed } from '@/lib/domain/whitelist';
import type { CommandChannel } from '@/lib/services/automation';
import type { Unsubscribe } from '@/lib/services/clock';
import type { CommandRequest, CommandResponse } from '@/lib/services/native-contract';

import { getLocationName } from './format-rule';
import { refreshPermissions } from './permissions';
import { runBestEffort, type Runtime, waitForQueue } from './runtime';
import { endSession, startSession } from './session-commands';
import type { CommandResult } from './state-change';
import { buildCarPlayScreen } from './status-snapshot';
import { raceWithTimeout } from './timeout';

/** The time left for the response to reach Swift before it gives up. */
const RESPONSE_MARGIN_MS = SECOND_MS;

/** iOS may suspend the process right after the response, so follow-up work is awaited first. */
async function waitForFollowUp(
  runtime: Runtime,
  request: CommandRequest,
  completion?: Promise<void>,
): Promise<void> {
  const { clock } = runtime.services;
  const followUp = Promise.resolve(completion).then(() =>
    Promise.all([waitForQueue(runtime.reminderQueue), waitForQueue(runtime.liveStatusQueue)]),
  );
  const timeoutMs = Math.max(0, request.deadlineMs - RESPONSE_MARGIN_MS - clock.getNowMs());
  await raceWithTimeout(clock, followUp, timeoutMs);
}

async function runStart(
  runtime: Runtime,
  request: CommandRequest,
): Promise<CommandResult<Session>> {
  const { source, deviceName = null, requestedAtMs, deadlineMs } = request;
  const { whitelist } = runtime.store.getState().settings;
  if (source === 'shortcut' && !isDeviceAllowed(whitelist, deviceName)) {
    return createFailure('notInWhitelist');
  }
  // The user may have changed a permission since the app was last in the foreground.
  await refreshPermissions(runtime);
  const result = await startSession(runtime, { source, requestedAtMs, deadlineMs });
  if (!result.isSuccess) return result;

  const { session, completion } = result.value;
  await waitForFollowUp(runtime, request, completion);
  const { sessions } = runtime.store.getState();
  return createSuccess(sessions.findLast(({ id }) => id === session.id) ?? session);
}

async function runEnd(runtime: Runtime, request: CommandRequest): Promise<CommandResult<Session>> {
  const result = await endSession(runtime, request);
  await waitForFollowUp(runtime, request);
  return result;
}

/** Resolves with the session that the response describes, or null when none is active. */
async function runCommand(
  runtime: Runtime,
  request: CommandRequest,
): Promise<CommandResult<Session | null>> {
  await waitForQueue(runtime.stateQueue);
  const { storageLock, sessions } = runtime.store.getState();
  if (storageLock) return createFailure('storageLocked');

  switch (request.name) {
    case 'start':
      return runStart(runtime, request);
    case 'end':
      return runEnd(runtime, request);
    case 'getZone':
    case 'getCarPlayStatus':
      return createSuccess(getActiveSession(sessions));
  }
}

/** Runs a shortcut or CarPlay command. It needs no React tree and shows no permission dialog. */
async function handleCommand(runtime: Runtime, request: CommandRequest): Promise<CommandResponse> {
  const result = await runCommand(runtime, request);
  const { t } = runtime.i18n;
  const activeSession = getActiveSession(runtime.store.getState().sessions);
  const carPlay = buildCarPlayScreen(t, activeSession, runtime.services.clock.getNowMs());
  if (!result.isSuccess) return { isSuccess: false, message: t(`errors.${result.code}`), carPlay };

  const message = result.value ? getLocationName(t, result.value) : t('errors.notParking');
  return { isSuccess: true, message, carPlay };
}

/** Answers the commands in `channel`, including those queued before JavaScript was ready. */
export function registerCommandHandler(runtime: Runtime, channel: CommandChannel): Unsubscribe {
  async function answerQueuedCommands(): Promise<void> {
    const requests = await channel.takeCommands();
    await Promise.all(
      requests.map(async (request) =>
        channel.completeCommand(request.id, await handleCommand(runtime, request)),
      ),
    );
  }
  const drainQueue = (): void =>
    void runBestEffort(runtime, 'Answering commands', answerQueuedCommands);

  const unsubscribe = channel.addQueueListener(drainQueue);
  drainQueue();
  return unsubscribe;
}
