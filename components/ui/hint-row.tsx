import type { ReactElement } from 'react';

import { Icon, type IconName } from './icon';
import { layoutStyles, Row } from './layout';
import { Text } from './text';

/** Secondary text with a leading icon. */
export function HintRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={17} color="secondaryText" />
      <Text variant="secondary" color="secondaryText" style={layoutStyles.fill}>
        {text}
      </Text>
    </Row>
  );
}
