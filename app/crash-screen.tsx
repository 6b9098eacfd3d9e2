import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScroll } from '@/components/ui/screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <ScreenScroll>
        <EmptyState title={t('crash.title')} message={t('crash.hint')}>
          <Button shape="pill" label={t('crash.retry')} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
