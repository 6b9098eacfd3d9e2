import { type NativeModule, requireNativeModule } from 'expo';

import type { Automation } from '@/lib/services/automation';
import type { Clock } from '@/lib/services/clock';

/** The interface of native/ios/ParkstubModule.swift. Structured values cross as JSON strings. */
declare class ParkstubModule extends NativeModule<{ onCommandQueued(): void }> {
  updateStatus(snapshotJson: string): Promise<void>;
  endStatus(snapshotJson: string): Promise<void>;
  takeCommands(): Promise<string>;
  completeCommand(id: string, responseJson: string): Promise<void>;
  getConnectedDeviceName(): Promise<string | null>;
  waitForDelay(delayMs: number): Promise<void>;
}

/** Creates the services that the iOS native module implements. */
export function createNativeServices(): { clock: Clock; automation: Automation } {
  const nativeModule = requireNativeModule<ParkstubModule>('ParkstubModule');

  const clock: Clock = {
    getNowMs: () => Date.now(),
    // JavaScript timers stall while CarPlay is open and the phone's screen is off.
    startTimer(callback, delayMs) {
      let isCancelled = false;
      void nativeModule.waitForDelay(delayMs).then(() => {
        if (!isCancelled) callback();
      });
      return () => {
        isCancelled = true;
      };
    },
  };

  const automation: Automation = {
    liveStatus: {
      updateStatus: (snapshot) => nativeModule.updateStatus(JSON.stringify(snapshot)),
      endStatus: (snapshot) => nativeModule.endStatus(JSON.stringify(snapshot)),
    },
    commandChannel: {
      addQueueListener(listener) {
        const subscription = nativeModule.addListener('onCommandQueued', listener);
        return () => subscription.remove();
      },
      takeCommands: async () => JSON.parse(await nativeModule.takeCommands()),
      completeCommand: (id, response) => nativeModule.completeCommand(id, JSON.stringify(response)),
    },
    getConnectedDeviceName: () => nativeModule.getConnectedDeviceName(),
  };

  return { clock, automation };
}
