import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommand } from '@/hooks/use-command';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { dismissRecoveryNotices, resetLockedCollections } from '@/lib/runtime/storage-commands';

import { Banner, ErrorMessage } from './ui/banner';
import { ConfirmSheet } from './ui/sheet';

/** Tells the user that stored data was repaired, or that saving is paused to protect it. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const storageLock = useRuntimeState((state) => state.storageLock);
  const recoveryNotices = useRuntimeState((state) => state.recoveryNotices);
  const { errorMessage, trackCommand } = useCommand();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const collectionNames = storageLock?.collectionNames ?? recoveryNotices;
  if (collectionNames.length === 0) return null;
  const names = collectionNames
    .map((name) => t(`storage.collections.${name}`))
    .join(t('storage.listSeparator'));

  if (!storageLock) {
    return (
      <>
        <Banner
          icon="medkit"
          title={t('storage.recovered')}
          message={t('storage.recoveredHint', { names })}
          action={{
            label: t('common.ok'),
            onPress: () => trackCommand(dismissRecoveryNotices(runtime)),
          }}
        />
        <ErrorMessage message={errorMessage} />
      </>
    );
  }

  const closeSheet = (): void => setIsConfirmingReset(false);
  return (
    <>
      <Banner
        icon="warning"
        title={t(`storage.${storageLock.reason}`, { names })}
        message={t(`storage.${storageLock.reason}Hint`)}
        action={{ label: t('storage.reset'), onPress: () => setIsConfirmingReset(true) }}
      />
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('storage.resetTitle', { names })}
          message={t('storage.resetMessage')}
          confirmLabel={t('storage.confirmReset')}
          errorMessage={errorMessage}
          onConfirm={() => trackCommand(resetLockedCollections(runtime), closeSheet)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
