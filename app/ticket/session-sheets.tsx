import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntryForm } from '@/components/text-entry-form';
import { TimeEditSheet } from '@/components/time-edit-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useCommand } from '@/hooks/use-command';
import { useMountTime } from '@/hooks/use-current-time';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { getStartRange } from '@/lib/domain/session';
import type { ActiveSession } from '@/lib/domain/types';
import { formatRelativeTime } from '@/lib/runtime/format-time';
import { changeSessionRule, editStartTime, setSessionNote } from '@/lib/runtime/session-edits';

import { RulePickerSheet } from './rule-picker-sheet';

interface SessionSheetProps {
  session: ActiveSession;
  onClose(): void;
}

export function NoteSheet({ session, onClose }: SessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <Sheet content="textInput" header={t('ticket.noteTitle')} onClose={onClose}>
      <TextEntryForm
        autoFocus
        label={t('ticket.noteLabel')}
        placeholder={t('ticket.notePlaceholder')}
        initialText={session.note}
        submitLabel={t('common.save')}
        onSubmit={(text) => setSessionNote(runtime, session.id, text)}
        onSuccess={onClose}
      />
    </Sheet>
  );
}

export function ChangeRuleSheet({ session, onClose }: SessionSheetProps): ReactElement {
  const runtime = useRuntime();
  const { errorMessage, trackCommand } = useCommand();
  return (
    <RulePickerSheet
      selectedRuleId={session.ruleId}
      errorMessage={errorMessage}
      onSelect={(ruleId) => trackCommand(changeSessionRule(runtime, session.id, ruleId), onClose)}
      onClose={onClose}
    />
  );
}

export function StartTimeSheet({ session, onClose }: SessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const nowMs = useMountTime();
  const sessions = useRuntimeState((state) => state.sessions);
  const range = getStartRange(sessions, Date.parse(session.createdAt), nowMs);
  return (
    <TimeEditSheet
      title={t('ticket.editStart')}
      range={range}
      rangeHint={t('ticket.startLimit', { time: formatRelativeTime(t, range.minMs, nowMs) })}
      initialMs={Date.parse(session.startAt)}
      offsetInMinuteMs={0}
      oppositeEndMs={nowMs}
      pricing={session.ruleSnapshot}
      onSave={(startMs) => editStartTime(runtime, session.id, startMs)}
      onClose={onClose}
    />
  );
}
