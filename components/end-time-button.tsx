import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMountTime } from '@/hooks/use-current-time';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { getEndRange } from '@/lib/domain/session';
import { MINUTE_MS } from '@/lib/domain/time';
import type { EndedSession } from '@/lib/domain/types';
import { formatTimeSpan } from '@/lib/runtime/format-time';
import { editEndTime } from '@/lib/runtime/session-edits';

import { TimeEditSheet } from './time-edit-sheet';
import { Button } from './ui/button';

function EndTimeSheet({
  session,
  onClose,
}: {
  session: EndedSession;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const nowMs = useMountTime();
  const sessions = useRuntimeState((state) => state.sessions);
  const range = getEndRange(sessions, session, nowMs);
  return (
    <TimeEditSheet
      title={t('summary.editEnd')}
      range={range}
      rangeHint={t('summary.endLimit', formatTimeSpan(t, range.minMs, range.maxMs, nowMs))}
      initialMs={Date.parse(session.endAt)}
      // With the start's seconds, 14:52 to 16:52 is two hours and not a second more.
      offsetInMinuteMs={range.minMs % MINUTE_MS}
      oppositeEndMs={range.minMs}
      pricing={session.ruleSnapshot}
      onSave={(endMs) => editEndTime(runtime, session.id, endMs)}
      onClose={onClose}
    />
  );
}

/** Opens the correction of a session's end time. */
export function EndTimeButton({ session }: { session: EndedSession }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button
        shape="chip"
        tone="tinted"
        label={t('common.edit')}
        aria-label={t('summary.editEnd')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EndTimeSheet session={session} onClose={() => setIsEditing(false)} />}
    </>
  );
}
