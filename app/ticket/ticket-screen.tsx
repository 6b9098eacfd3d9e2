import { type ReactElement, useState } from 'react';

import { useActiveSession } from '@/hooks/use-runtime';

import { ActiveView } from './active-view';
import { IdleView } from './idle-view';
import { SummarySheet } from './summary-sheet';

export function TicketScreen(): ReactElement {
  const session = useActiveSession();
  const [endedSessionId, setEndedSessionId] = useState<string | null>(null);
  return (
    <>
      {session ? (
        <ActiveView key={session.id} session={session} onEnded={setEndedSessionId} />
      ) : (
        <IdleView />
      )}
      {endedSessionId !== null && (
        <SummarySheet sessionId={endedSessionId} onClose={() => setEndedSessionId(null)} />
      )}
    </>
  );
}
