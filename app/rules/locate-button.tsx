import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorMessage } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useCommand } from '@/hooks/use-command';
import { useRuntime } from '@/hooks/use-runtime';
import type { Coordinates } from '@/lib/domain/types';
import { requestCurrentPosition } from '@/lib/runtime/positioning';

export function LocateButton({ onFound }: { onFound(point: Coordinates): void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isPending, errorMessage, trackCommand } = useCommand();
  return (
    <>
      <ErrorMessage message={errorMessage} />
      <Button
        shape="pill"
        icon="locate"
        label={t('zoneEditor.useLocation')}
        isBusy={isPending}
        style={styles.button}
        onPress={() => trackCommand(requestCurrentPosition(runtime), onFound)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
