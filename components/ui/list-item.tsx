import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import { Icon, type IconName, IconTile } from './icon';
import { Column, layoutStyles, Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListItemProps extends TouchableProps {
  tile?: IconName | number;
  title: string;
  /** Shown beside the title. */
  badge?: ReactNode;
  subtitle: string;
  subtitleColor?: ColorName;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
}

export function ListItem({
  tile,
  title,
  badge,
  subtitle,
  subtitleColor = 'secondaryText',
  trailing = <Icon name="chevron-forward" size={18} color="secondaryText" />,
  ...props
}: ListItemProps): ReactElement {
  return (
    <Touchable aria-label={`${title}, ${subtitle}`} {...props}>
      <Row gap={SPACING.gap} style={styles.row}>
        {tile !== undefined && <IconTile content={tile} />}
        <Column gap={2} style={layoutStyles.fill}>
          <Row>
            <Text variant="strong" numberOfLines={2} style={layoutStyles.shrink}>
              {title}
            </Text>
            {badge}
          </Row>
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        </Column>
        {trailing}
      </Row>
    </Touchable>
  );
}

/** One option of a single choice. */
export function RadioItem({
  isChecked,
  ...props
}: ListItemProps & { isChecked: boolean }): ReactElement {
  const indicator = (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isChecked ? 'primary' : 'secondaryText'}
    />
  );
  return <ListItem role="radio" aria-checked={isChecked} trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.gap } });
