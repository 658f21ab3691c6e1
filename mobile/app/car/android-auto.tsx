import {
  HybridAutoPlay,
  InformationTemplate,
  type InformationItems,
  ListTemplate,
  MapTemplate,
  type Section,
  useSafeAreaInsets,
} from '@iternio/react-native-auto-play';
import type { Position } from '@petrol/contract';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { CarMap } from '@/components/car/car-map';
import { appStore } from '@/store/app-store';
import { useScheme } from '@/theme';
import { PLAIN_MAP } from '@/theme/map';
import {
  type CarRow,
  type CarScreens,
  type CarStationScreen,
  describeCarScreens,
  NOTHING_YET,
} from './screens';
import { useCarScreens } from './use-car-screens';

type Guide = (destination: Position) => Promise<void>;

/** A request fails when the car is unplugged meanwhile, and then there is no screen left to say so. */
const request = (work: Promise<unknown>): void => void work.catch((error: unknown) => console.warn(error));

const BACK = {
  android: { startHeaderAction: { type: 'back', onPress: () => request(HybridAutoPlay.popTemplate()) } },
} as const;
const textsOf = ({ title, detail }: CarRow): { title: { text: string }; detailedText: { text: string } } => ({
  title: { text: title },
  detailedText: { text: detail },
});

function showStation({ title, rows, action }: CarStationScreen, guide: Guide): void {
  const station = new InformationTemplate({
    title: { text: title },
    headerActions: BACK,
    items: rows.map((row) => ({ type: 'text', ...textsOf(row) })) as InformationItems,
    actions: {
      android: [{ type: 'text', title: action.label, onPress: () => request(guide(action.destination)) }],
    },
  });
  request(station.push());
}

function listSection({ list, notice }: CarScreens, guide: Guide): Section<ListTemplate> {
  if (list.rows.length === 0)
    return { type: 'default', items: [{ type: 'text', title: { text: notice ?? '' } }] };
  return {
    type: 'default',
    items: list.rows.map((row) => ({
      type: 'default',
      browsable: true,
      ...textsOf(row),
      onPress: () => showStation(row.opens, guide),
    })),
  };
}

function Surface({ onScreens }: { onScreens: (screens: CarScreens) => void }): ReactElement {
  const screens = useCarScreens();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useEffect(() => onScreens(screens), [screens, onScreens]);
  const clear = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={[clear, { flex: 1, backgroundColor: PLAIN_MAP[useScheme()].ground }]}>
      <CarMap screens={screens} />
    </View>
  );
}

async function showMap(guide: Guide): Promise<void> {
  const { store, restored } = appStore();
  await restored;
  let screens = describeCarScreens(NOTHING_YET);
  let waitingList: ListTemplate | null = null;

  // Rows that move under a finger are a hazard, so an open list changes only from empty to filled.
  function follow(latest: CarScreens): void {
    screens = latest;
    if (!waitingList || latest.list.rows.length === 0) return;
    request(waitingList.updateSections(listSection(latest, guide)));
    waitingList = null;
  }

  function showList(): void {
    const list = new ListTemplate({
      title: { text: screens.list.title },
      headerActions: BACK,
      sections: listSection(screens, guide),
      onPopped: () => (waitingList = null),
    });
    waitingList = screens.list.rows.length === 0 ? list : null;
    request(list.push());
  }

  await new MapTemplate({
    component: () => (
      <Provider store={store}>
        <Surface onScreens={follow} />
      </Provider>
    ),
    headerActions: { android: [{ type: 'text', title: screens.map.listLabel, onPress: showList }] },
    // The library asks for it, but guidance runs in the car's navigation app.
    onStopNavigation: () => undefined,
  }).setRootTemplate();
}

export function bindAndroidAuto(guide: Guide): void {
  HybridAutoPlay.addListener('didConnect', () => request(showMap(guide)));
}
