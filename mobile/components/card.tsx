import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SHADOW, SPACE, themedStyles } from '@/theme';

export function Card({ style, ...view }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...view} />;
}

/** A card with a notch in each side, between its head and its stub. */
export function TicketCard({ head, children }: ViewProps & { head: ReactElement }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {head}
      <View style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.tear} />
        <View style={styles.notch} />
      </View>
      {children}
    </Card>
  );
}

const NOTCH = 20;
const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: SHADOW.card,
  },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginHorizontal: -SPACE.l - NOTCH / 2,
    marginVertical: -SPACE.xs,
  },
  notch: { width: NOTCH, height: NOTCH, borderRadius: NOTCH / 2, backgroundColor: palette.screen },
  tear: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: palette.outline, opacity: 0.35 },
}));
