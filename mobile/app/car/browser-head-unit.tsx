import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Button, IconButton } from '@/components/button';
import { CarMap } from '@/components/car/car-map';
import { Icon } from '@/components/icon';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { startGuidance } from '@/services/guidance';
import { SPACE, themedStyles } from '@/theme';
import type { CarRow, CarStationScreen } from './screens';
import { useCarScreens } from './use-car-screens';

function Row({ title, detail }: CarRow): ReactElement {
  return (
    <View style={layout.words}>
      <AppText variant="title" numberOfLines={1}>
        {title}
      </AppText>
      <AppText colour="muted">{detail}</AppText>
    </View>
  );
}

interface PaneProps {
  title: string;
  onBack: () => void;
  action?: ReactNode;
  children: ReactNode;
}

function Pane({ title, onBack, action, children }: PaneProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[layout.row, styles.header]}>
        <IconButton icon="arrow-back" label="Back" onPress={onBack} />
        <AppText role="heading" variant="title" numberOfLines={1} style={layout.fill}>
          {title}
        </AppText>
        {action}
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.rows}>
        {children}
      </ScrollView>
    </>
  );
}

/** Draws the car's screens in a browser, as Android Auto's templates do in a car. */
export function BrowserHeadUnit(): ReactElement {
  const styles = useStyles();
  const screens = useCarScreens();
  const [shown, setShown] = useState<'map' | 'list' | CarStationScreen>('map');

  function content(): ReactElement {
    if (shown === 'map') {
      return (
        <>
          <CarMap screens={screens} />
          <View style={styles.corner}>
            <Button icon="list" label={screens.map.listLabel} onPress={() => setShown('list')} />
          </View>
        </>
      );
    }
    if (shown === 'list') {
      return (
        <Pane title={screens.list.title} onBack={() => setShown('map')}>
          {screens.list.rows.length === 0 && <AppText>{screens.notice}</AppText>}
          {screens.list.rows.map((row, index) => (
            <Touchable key={index} onPress={() => setShown(row.opens)} style={[layout.row, styles.row]}>
              <Row {...row} />
              <Icon name="chevron-forward" colour="muted" />
            </Touchable>
          ))}
        </Pane>
      );
    }
    const { label, destination } = shown.action;
    return (
      <Pane
        title={shown.title}
        onBack={() => setShown('list')}
        action={<Button icon="navigate" label={label} onPress={() => void startGuidance(destination)} />}
      >
        {shown.rows.map((row) => (
          <View key={row.title} style={[layout.row, styles.row]}>
            <Row {...row} />
          </View>
        ))}
      </Pane>
    );
  }

  return (
    <View role="main" style={styles.unit}>
      {content()}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  unit: { flex: 1, backgroundColor: palette.screen },
  corner: { position: 'absolute', top: SPACE.m, right: SPACE.m },
  header: { minHeight: 72, paddingHorizontal: SPACE.m },
  rows: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.m },
  row: { paddingVertical: SPACE.s, borderTopWidth: 1, borderColor: palette.border },
}));
