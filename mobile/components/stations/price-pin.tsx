import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Pin, sizeOf } from '@/rules/pins';
import { PALETTES, RADIUS } from '@/theme';
import { BAND_COLOURS, DRIVER_COLOUR } from '@/theme/map';
import { AppText } from '../app-text';

/** Of a fixed size, whatever the phone's text size, since pins are laid out by it. The list scales. */
export function PricePin({ pin }: { pin: Pin }): ReactElement {
  const backgroundColor = BAND_COLOURS[pin.band];
  return (
    <View style={[sizeOf(pin), styles.centred]}>
      {pin.label === null ? (
        <View style={[styles.dot, { backgroundColor }]} />
      ) : (
        <View style={[styles.label, styles.centred, { backgroundColor }]}>
          <AppText colour="onAccent" allowFontScaling={false} numberOfLines={1} style={styles.price}>
            {pin.label}
          </AppText>
          {pin.stale && (
            <AppText colour="onAccent" allowFontScaling={false} style={styles.stale}>
              stale
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

export const DRIVER_DOT_SIZE = { width: 20, height: 20 };

export function DriverDot(): ReactElement {
  return <View style={styles.driver} />;
}

const edge = { borderWidth: 1.5, borderColor: PALETTES.light.onAccent, borderRadius: RADIUS.pill };
const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  dot: { ...edge, width: 13, height: 13 },
  label: { ...edge, width: 64, minHeight: 28, borderRadius: 14, paddingVertical: 2 },
  price: { fontSize: 13, lineHeight: 16, fontWeight: '700' },
  stale: { fontSize: 11, lineHeight: 12 },
  driver: {
    ...DRIVER_DOT_SIZE,
    ...edge,
    borderWidth: 3,
    borderColor: PALETTES.light.card,
    backgroundColor: DRIVER_COLOUR,
  },
});
