import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { clampZoneRadius, MAX_ZONE_RADIUS_M, MIN_ZONE_RADIUS_M } from '@/lib/domain/rule-matching';

// The scale is logarithmic, which gives half of the track to the common radii under 320 m.
const RADIUS_RATIO = MAX_ZONE_RADIUS_M / MIN_ZONE_RADIUS_M;
const RADIUS_STEP_M = 5;

function convertToRadius(fraction: number): number {
  const radiusM = MIN_ZONE_RADIUS_M * RADIUS_RATIO ** fraction;
  return clampZoneRadius(Math.round(radiusM / RADIUS_STEP_M) * RADIUS_STEP_M);
}

function convertToFraction(radiusM: number): number {
  return Math.log(radiusM / MIN_ZONE_RADIUS_M) / Math.log(RADIUS_RATIO);
}

interface RadiusSliderProps {
  radiusM: number;
  onChange(radiusM: number): void;
  onRelease(radiusM: number): void;
}

export function RadiusSlider({ radiusM, onChange, onRelease }: RadiusSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const radiusText = t('zoneEditor.meters', { meters: radiusM });
  return (
    <View>
      <Row style={layoutStyles.spread}>
        <Text variant="label" color="secondaryText">
          {t('zoneEditor.radius')}
        </Text>
        <Text variant="figure" isTabular>
          {radiusText}
        </Text>
      </Row>
      <Row>
        <Text variant="secondary" color="secondaryText">
          {t('zoneEditor.meters', { meters: MIN_ZONE_RADIUS_M })}
        </Text>
        <Slider
          accessibilityLabel={t('zoneEditor.radius')}
          accessibilityValue={{ text: radiusText }}
          tapToSeek
          value={convertToFraction(radiusM)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.controlTrack}
          thumbTintColor={colors.primary}
          style={styles.slider}
          onValueChange={(fraction) => onChange(convertToRadius(fraction))}
          onSlidingComplete={(fraction) => onRelease(convertToRadius(fraction))}
        />
        <Text variant="secondary" color="secondaryText">
          {t('zoneEditor.meters', { meters: MAX_ZONE_RADIUS_M })}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE } });
