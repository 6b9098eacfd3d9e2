import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

/** Says that the default rule has never been saved, and links to its editor. */
export function ExamplePricesNotice({ ruleId }: { ruleId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.notice}>
      <Icon name="information-circle" size={18} color="warning" />
      <Text variant="secondary" color="warning" style={layoutStyles.fill}>
        {t('idle.examplePrices')}
      </Text>
      <Button
        shape="chip"
        tone="warning"
        label={t('idle.setPrices')}
        onPress={() => navigation.navigate('ruleEditor', { ruleId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: -SPACING.small } });
