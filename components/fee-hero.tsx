import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { GRADIENTS } from '@/constants/theme';
import { formatYuan } from '@/lib/domain/money';
import { getDurationMs } from '@/lib/domain/session';
import type { EndedSession } from '@/lib/domain/types';
import { formatDuration } from '@/lib/runtime/format-time';

import { GradientPanel } from './ui/card';
import { Text } from './ui/text';

interface FeeHeroProps {
  session: EndedSession;
  title: string;
  /** Shown above the title. */
  emblem?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The final fee and the duration of a session. */
export function FeeHero({ session, title, emblem, style }: FeeHeroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientPanel gradient={GRADIENTS.free} style={[styles.panel, style]}>
      {emblem}
      <Text role="heading" variant="strong" color="onGradient" align="center">
        {title}
      </Text>
      <Text variant="heroAmount" color="onGradient" isTabular>
        {formatYuan(session.feeYuan)}
      </Text>
      <Text variant="label" color="onGradient" align="center">
        {`${t('common.estimatedFee')} · ${formatDuration(t, getDurationMs(session))}`}
      </Text>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({ panel: { alignItems: 'center', gap: 2 } });
