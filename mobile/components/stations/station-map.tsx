import type { Station } from '@petrol/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFuel } from '@/hooks/use-fuel';
import { useNow } from '@/hooks/use-now';
import { useSize } from '@/hooks/use-size';
import type { StationBrowser } from '@/hooks/use-station-browser';
import { layOutPins } from '@/rules/pins';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { AppText } from '../app-text';
import { IconButton } from '../button';
import { Card } from '../card';
import { MapSurface } from './map-surface';

interface Props {
  browser: StationBrowser;
  onOpen: (station: Station) => void;
}

export function StationMap({ browser, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { stations, area, moveKey, onMove, fix, tooFarOut, showDriver } = browser;
  const [size, onLayout] = useSize();
  const fuel = useFuel();
  const nowMs = useNow(30_000);
  return (
    <View onLayout={onLayout} style={styles.frame}>
      {size && (
        <View style={styles.surface}>
          <MapSurface
            {...{ size, area, moveKey, onMove, onOpen }}
            pins={layOutPins(stations, { area, size, fuel, nowMs })}
            driver={fix.position}
          />
        </View>
      )}
      {tooFarOut && (
        <View pointerEvents="none" style={[styles.surface, styles.hint]}>
          <Card>
            <AppText aria-live="polite" centred>
              {fix.status === 'LOCATING' && !fix.position
                ? 'Finding your position…'
                : 'Search or zoom in to see stations'}
            </AppText>
          </Card>
        </View>
      )}
      <View style={styles.locate}>
        <IconButton icon="locate" label="Show my position" onPress={showDriver} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: palette.sunken },
  surface: { position: 'absolute', inset: 0 },
  hint: { alignItems: 'center', justifyContent: 'center', padding: SPACE.margin },
  locate: {
    position: 'absolute',
    right: SPACE.s,
    bottom: SPACE.s,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
