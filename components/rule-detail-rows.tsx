import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import type { Session } from '@/lib/domain/types';
import { getRuleName } from '@/lib/runtime/format-rule';

import { DetailRow } from './ui/detail-row';

/** Returns the zone row, if any, and the rule row as an array, so that `ListCard` divides them. */
export function renderRuleDetailRows(t: TFunction, session: Session): ReactElement[] {
  const ruleName = getRuleName(t, session.ruleSnapshot);
  const ruleRow = (
    <DetailRow key="rule" icon="pricetag-outline" label={t('summary.rule')} value={ruleName} />
  );
  if (session.zoneName === '') return [ruleRow];
  return [
    <DetailRow
      key="zone"
      icon="location-outline"
      label={t('summary.zone')}
      value={session.zoneName}
    />,
    ruleRow,
  ];
}
