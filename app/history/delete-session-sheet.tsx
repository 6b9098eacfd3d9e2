import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/sheet';
import { useCommand } from '@/hooks/use-command';
import { useMountTime } from '@/hooks/use-current-time';
import { useRuntime } from '@/hooks/use-runtime';
import { formatYuan } from '@/lib/domain/money';
import type { EndedSession } from '@/lib/domain/types';
import { getLocationName } from '@/lib/runtime/format-rule';
import { formatDate } from '@/lib/runtime/format-time';
import { deleteSession } from '@/lib/runtime/session-edits';

interface DeleteSessionSheetProps {
  session: EndedSession;
  onClose(): void;
}

export function DeleteSessionSheet({ session, onClose }: DeleteSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const nowMs = useMountTime();
  const { errorMessage, trackCommand } = useCommand();
  return (
    <ConfirmSheet
      title={t('history.deleteTitle')}
      message={t('history.deleteMessage', {
        location: getLocationName(t, session),
        date: formatDate(t, Date.parse(session.startAt), nowMs),
        fee: formatYuan(session.feeYuan),
      })}
      confirmLabel={t('common.delete')}
      errorMessage={errorMessage}
      onConfirm={() => trackCommand(deleteSession(runtime, session.id), onClose)}
      onClose={onClose}
    />
  );
}
