import type { Unsubscribe } from './clock';
import type { CommandRequest, CommandResponse, StatusSnapshot } from './native-contract';

/** The lock screen, the Dynamic Island, the widget and the CarPlay screen. */
export interface LiveStatus {
  updateStatus(snapshot: StatusSnapshot): Promise<void>;
  endStatus(snapshot: StatusSnapshot): Promise<void>;
}

/** The queue of shortcut and CarPlay commands. */
export interface CommandChannel {
  addQueueListener(listener: () => void): Unsubscribe;
  /** Removes and returns the queued commands, so each is delivered once. */
  takeCommands(): Promise<CommandRequest[]>;
  completeCommand(id: string, response: CommandResponse): Promise<void>;
}

export interface Automation {
  liveStatus: LiveStatus;
  commandChannel: CommandChannel;
  /** Resolves with the name of the car or Bluetooth audio output in use, if any. */
  getConnectedDeviceName(): Promise<string | null>;
}
