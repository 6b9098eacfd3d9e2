import type { Language } from '@/lib/domain/types';

import type { Unsubscribe } from './clock';

export interface System {
  platform: 'ios' | 'android';
  appVersion: string;
  createId(): string;
  getLanguage(): Language;
  isForeground(): boolean;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Reports that the widget or the Live Activity opened the running app. */
  addLinkListener(listener: () => void): Unsubscribe;
  /** Writes an error that the app recovered from to the device log. */
  logError(message: string, cause: unknown): void;
}
