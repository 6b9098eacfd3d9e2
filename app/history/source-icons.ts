import type { IconName } from '@/components/ui/icon';
import type { SessionSource } from '@/lib/domain/types';

export const SOURCE_ICONS: Record<SessionSource, IconName> = {
  app: 'phone-portrait-outline',
  shortcut: 'flash-outline',
  carplay: 'car-outline',
};
