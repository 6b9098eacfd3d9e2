import { SECOND_MS } from '@/lib/domain/time';
import type { CommandChannel } from '@/lib/services/automation';
import type { CommandRequest, CommandResponse } from '@/lib/services/native-contract';

import { type Device, getDeviceTimeMs } from './device';
import { createEmitter } from './emitter';

const COMMAND_TIMEOUT_MS = 25 * SECOND_MS;

export interface FakeCommandChannel extends CommandChannel {
  /** Queues a command as CommandDispatcher.swift does, and resolves with its response. */
  sendCommand(
    command: Pick<CommandRequest, 'name' | 'source' | 'deviceName'>,
  ): Promise<CommandResponse>;
}

export function createFakeCommandChannel(device: Device): FakeCommandChannel {
  const queue: CommandRequest[] = [];
  const resolvers = new Map<string, (response: CommandResponse) => void>();
  const queueEvents = createEmitter();
  return {
    addQueueListener: queueEvents.addListener,
    takeCommands: async () => queue.splice(0),
    completeCommand: async (id, response) => resolvers.get(id)?.(response),

    sendCommand: (command) =>
      new Promise((resolve) => {
        const id = `command-${resolvers.size}`;
        const requestedAtMs = getDeviceTimeMs(device);
        resolvers.set(id, resolve);
        queue.push({
          ...command,
          id,
          requestedAtMs,
          deadlineMs: requestedAtMs + COMMAND_TIMEOUT_MS,
        });
        queueEvents.emitEvent();
      }),
  };
}
