import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { StubIllustration } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';

import type { RootScreenProps } from '../navigation/routes';

const STATEMENTS = [
  { key: 'estimate', icon: 'calculator-outline' },
  { key: 'privacy', icon: 'shield-checkmark-outline' },
  { key: 'maps', icon: 'map-outline' },
  { key: 'time', icon: 'time-outline' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'about'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services.system;
  return (
    <Screen title={t('settings.about')} onBack={navigation.goBack}>
      <ScreenScroll>
        <Column align="center" gap={2}>
          <StubIllustration size={104} />
          <Text variant="header">{t('appName')}</Text>
          <Text variant="secondary" color="secondaryText">
            {t('settings.version', { version: appVersion })}
          </Text>
        </Column>
        {STATEMENTS.map(({ key, icon }) => (
          <Card key={key}>
            <Row gap={SPACING.gap} align="flex-start">
              <IconTile content={icon} />
              <Column gap={2} style={layoutStyles.fill}>
                <Text role="heading" variant="strong">
                  {t(`about.${key}`)}
                </Text>
                <Text variant="secondary" color="secondaryText">
                  {t(`about.${key}Body`)}
                </Text>
              </Column>
            </Row>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
