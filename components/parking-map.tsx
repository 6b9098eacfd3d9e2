import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FIXED_COLORS, RADII, SPACING } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import { type Theme, useTheme } from '@/hooks/use-theme';
import type { Coordinates, Zone } from '@/lib/domain/types';
import type { MapCircle, MapViewProps } from '@/lib/services/map-view';

import { Icon, type IconName } from './ui/icon';
import { Column, layoutStyles } from './ui/layout';
import { Text } from './ui/text';

const PIN_SIZE = 38;
const RING_SIZES = [290, 370, 450, 530];

export function CarPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[layoutStyles.center, styles.pin, { backgroundColor: colors.primary }]}>
      <Icon name="car" size={17} color="onPrimary" />
    </View>
  );
}

export function createZoneCircle(
  { colors }: Theme,
  zone: Coordinates & Pick<Zone, 'id' | 'radiusM'>,
  isFaint = false,
): MapCircle {
  return {
    id: zone.id,
    center: { lat: zone.lat, lng: zone.lng },
    radiusM: zone.radiusM,
    strokeColor: isFaint ? colors.faintZoneStroke : colors.primary,
    fillColor: isFaint ? colors.faintZoneFill : colors.zoneFill,
  };
}

interface MapPlaceholderProps {
  icon: IconName;
  title: string;
  message?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Replaces the map when there is no position or no map view. */
export function MapPlaceholder(props: MapPlaceholderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      gap={SPACING.tight}
      style={[
        layoutStyles.center,
        styles.placeholder,
        { backgroundColor: colors.tintedSurface },
        props.style,
      ]}
    >
      <View style={[layoutStyles.center, styles.rings]}>
        {RING_SIZES.map((size) => (
          <View
            key={size}
            style={[
              styles.ring,
              { width: size, height: size, borderColor: colors.placeholderRing },
            ]}
          />
        ))}
      </View>
      <View style={[layoutStyles.center, styles.disc, { backgroundColor: colors.surface }]}>
        <Icon name={props.icon} size={22} />
      </View>
      <Text variant="strong" align="center">
        {props.title}
      </Text>
      {props.message !== undefined && (
        <Text variant="secondary" color="secondaryText" align="center" style={styles.message}>
          {props.message}
        </Text>
      )}
      {props.children}
    </Column>
  );
}

interface ParkingMapProps extends Omit<MapViewProps, 'isDark'> {
  /** Shown when the device has no map view. */
  unavailableMessage?: string;
  style?: StyleProp<ViewStyle>;
}

export function ParkingMap({ unavailableMessage, style, ...props }: ParkingMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { MapView } = useRuntime().services;
  if (!MapView) {
    const title = t('common.mapUnavailable');
    return (
      <MapPlaceholder icon="map-outline" title={title} message={unavailableMessage} style={style} />
    );
  }
  return (
    <View
      aria-hidden
      style={[
        styles.map,
        !props.onPress && styles.inert,
        { backgroundColor: colors.tintedSurface },
        style,
      ]}
    >
      <MapView {...props} isDark={isDark} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.knob,
  },
  placeholder: {
    paddingVertical: SPACING.gap,
    paddingHorizontal: SPACING.section,
    overflow: 'hidden',
  },
  rings: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  ring: { position: 'absolute', borderRadius: RADII.pill, borderWidth: 1.5 },
  disc: { width: 44, height: 44, borderRadius: RADII.pill },
  message: { maxWidth: 250 },
  inert: { pointerEvents: 'none' },
  map: { overflow: 'hidden' },
});
