import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { AppText } from '../app-text';

interface Props {
  pump: number;
  stationName: string;
  label: string;
  figure: string;
  children?: ReactNode;
}

/** The pump's number beside the one figure that matters now, light on dark like the pump's own display. */
export function PumpDisplay({ pump, stationName, label, figure, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.display}>
      <View style={styles.figures}>
        <View accessible role="img" aria-label={`Pump ${pump}`} style={styles.plate}>
          <AppText variant="label" colour="onAccent">
            Pump
          </AppText>
          <AppText variant="display" colour="onAccent">
            {pump}
          </AppText>
        </View>
        <View accessible style={styles.reading}>
          <AppText variant="label" colour="onBarMuted">
            {label}
          </AppText>
          <AppText
            variant="display"
            colour="onBar"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.figure}
          >
            {figure}
          </AppText>
        </View>
      </View>
      {children}
      <AppText variant="small" colour="onBarMuted">
        {stationName}
      </AppText>
    </View>
  );
}

export function Gauge({
  label,
  value,
  max,
  from,
  to,
}: {
  label: string;
  value: number;
  max: number;
  from: string;
  to: string;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.min(100, Math.round((100 * value) / max));
  return (
    <View style={styles.gauge}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.level, { width: `${percent}%` }]} />
      </View>
      <View style={styles.ends}>
        <AppText variant="title" colour="onBar">
          {from}
        </AppText>
        <AppText variant="small" colour="onBarMuted">
          {to}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  display: { gap: SPACE.m, padding: SPACE.l, borderRadius: RADIUS.card, backgroundColor: palette.bar },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  plate: {
    minWidth: 76,
    alignItems: 'center',
    paddingHorizontal: SPACE.s,
    paddingTop: SPACE.s,
    borderRadius: SPACE.l,
    backgroundColor: palette.accent,
  },
  reading: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' },
  figure: { fontSize: 44 },
  gauge: { gap: SPACE.s, paddingTop: SPACE.xs },
  track: { height: 10, borderRadius: 5, overflow: 'hidden', backgroundColor: palette.barTrack },
  level: { height: '100%', borderRadius: 5, backgroundColor: palette.accent },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
}));
