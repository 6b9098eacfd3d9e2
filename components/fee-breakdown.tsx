import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/theme';
import { type BreakdownLine, listBreakdownLines } from '@/lib/domain/fee-breakdown';
import { formatYuan } from '@/lib/domain/money';
import { getDurationMs } from '@/lib/domain/session';
import type { EndedSession } from '@/lib/domain/types';
import { formatMinutes } from '@/lib/runtime/format-time';

import { Column, layoutStyles, Row } from './ui/layout';
import { Text } from './ui/text';

function formatLineLabel(t: TFunction, line: BreakdownLine): string {
  switch (line.kind) {
    case 'free':
      return t('summary.freeLine', { duration: formatMinutes(t, line.minutes) });
    case 'days':
      return line.firstDay === line.lastDay
        ? t('summary.dayLine', { day: line.firstDay })
        : t('summary.daysLine', { firstDay: line.firstDay, lastDay: line.lastDay });
    case 'steps': {
      const label = t('summary.stepsLine', {
        steps: line.stepCount,
        step: formatMinutes(t, line.stepMinutes),
        price: formatYuan(line.stepPrice),
      });
      return line.day === null ? label : `${t('summary.dayLine', { day: line.day })} · ${label}`;
    }
    case 'cap':
      return t('summary.capLine', { amount: formatYuan(line.capYuan) });
  }
}

function AmountRow({ label, yuan }: { label: string; yuan: number }): ReactElement {
  const { t } = useTranslation();
  const signedAmount = yuan < 0 ? `−${formatYuan(-yuan)}` : formatYuan(yuan);
  return (
    <Row accessible>
      <Text color="secondaryText" style={layoutStyles.fill}>
        {label}
      </Text>
      <Text variant="strong" color={yuan < 0 ? 'primary' : 'text'} isTabular>
        {yuan === 0 ? t('summary.free') : signedAmount}
      </Text>
    </Row>
  );
}

export function FeeBreakdown({ session }: { session: EndedSession }): ReactElement {
  const { t } = useTranslation();
  const lines = listBreakdownLines(session.ruleSnapshot, getDurationMs(session));
  return (
    <Column gap={SPACING.small}>
      {lines.length === 0 && <AmountRow label={t('summary.noChargeLine')} yuan={0} />}
      {lines.map((line, index) => (
        <AmountRow key={index} label={formatLineLabel(t, line)} yuan={line.amountYuan} />
      ))}
    </Column>
  );
}
