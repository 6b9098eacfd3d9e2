import type { System } from '@/lib/services/system';
import { version } from '@/package.json';

import type { Device } from './device';
import { createEmitter } from './emitter';

export interface FakeSystem extends System {
  tapWidget(): void;
}

export const SETTINGS_URL = 'app-settings:';

export function createFakeSystem(device: Device, logError: System['logError']): FakeSystem {
  const links = createEmitter();

  async function openUrl(url: string): Promise<void> {
    const { canOpenUrls, openedUrls } = device.getState();
    if (!canOpenUrls) throw new Error(`Simulated failure to open "${url}".`);
    device.setState({ openedUrls: [...openedUrls, url] });
  }

  return {
    platform: device.getState().platform,
    appVersion: version,
    createId: () => Math.random().toString(36).slice(2),
    getLanguage: () => device.getState().language,
    isForeground: () => device.getState().isForeground,
    addForegroundListener: (listener) =>
      device.subscribe((state, previous) => {
        if (state.isForeground !== previous.isForeground) listener(state.isForeground);
      }),
    openUrl,
    openSettings: () => openUrl(SETTINGS_URL),
    addLinkListener: links.addListener,
    logError,
    tapWidget: () => links.emitEvent(),
  };
}
