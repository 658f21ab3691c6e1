import { distanceM, type Position, type Station, STATIONS_MAX_LIMIT } from '@petrol/contract';
import { useState } from 'react';
import { type Area, frameAround, frameMatches, GERMANY } from '@/rules/map-area';
import { roughly } from '@/rules/stations';
import { type Fix, locateAgain } from '@/services/position';
import { stationsApi } from '@/store/api/stations';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { placeFound } from '@/store/slices/browsing';
import { usePosition } from './use-position';
import { type StationsNear, useStationsNear } from './use-stations';
import { type Task, useTask } from './use-task';

/** Farther out, the stations that one request returns would fill only the middle of the map. */
const WIDEST_RADIUS_M = 150_000;
/** Closer in, the nearest hundred fill the map even in a city. */
const STREET_RADIUS_M = 3000;
const STREET_LIMIT = 100;
const FOLLOW_STEP_M = 300;

function withLatest(stations: Station[], seen: Station[]): Station[] {
  const latest = new Map(seen.map((station) => [station.id, station]));
  return stations.map((station) => latest.get(station.id) ?? station);
}

export interface StationBrowser extends StationsNear {
  fix: Fix;
  area: Area;
  /** Changes whenever the map is to move to `area`, rather than `area` following the map. */
  moveKey: string;
  onMove: (area: Area) => void;
  tooFarOut: boolean;
  /** While set, `stations` are its matches. */
  searched: string | null;
  searching: Omit<Task, 'run'>;
  search: (text: string) => void;
  showDriver: () => void;
}

/** What the map and the list show: the driver's surroundings, where the map was moved to, or a search. */
export function useStationBrowser(): StationBrowser {
  const dispatch = useAppDispatch();
  const fix = usePosition();
  const lastPlace = useAppSelector((state) => state.browsing.lastPlace);
  const seen = useAppSelector((state) => state.seenStations.list);
  const { run, ...searching } = useTask();
  const [found, setFound] = useState<{ text: string; matches: Station[] } | null>(null);
  const [home, setHome] = useState<Position | null>(null);
  const [aim, setAim] = useState({ atDriver: true, turn: 0 });
  const [moved, setMoved] = useState<{ area: Area; since: string } | null>(null);

  const aroundHome = useStationsNear(aim.atDriver ? home : null, STREET_LIMIT, { refresh: false });
  const focus = aim.atDriver && home ? frameAround(home, aroundHome.stations) : (lastPlace ?? GERMANY);
  const moveKey = JSON.stringify([aim.turn, focus]);
  const area = moved?.since === moveKey ? moved.area : focus;

  // The map follows the driver for as long as it has not been moved away.
  const following = aim.atDriver && distanceM(area.centre, focus.centre) < area.radiusM / 10;
  if (fix.position && (!home || (following && distanceM(home, fix.position) > FOLLOW_STEP_M)))
    setHome(fix.position);

  const tooFarOut = !found && area.radiusM > WIDEST_RADIUS_M;
  const limit = area.radiusM > STREET_RADIUS_M ? STATIONS_MAX_LIMIT : STREET_LIMIT;
  const inArea = useStationsNear(tooFarOut ? null : area.centre, limit);

  async function find(text: string): Promise<void> {
    const from = roughly(fix.position ?? area.centre);
    const request = stationsApi.endpoints.listStations.initiate(
      { q: text, ...from, limit: STATIONS_MAX_LIMIT },
      { subscribe: false, forceRefetch: true },
    );
    const matches = await dispatch(request).unwrap();
    setFound({ text, matches });
    const place = frameMatches(matches);
    if (!place) return;
    dispatch(placeFound(place));
    setAim(({ turn }) => ({ atDriver: false, turn: turn + 1 }));
  }

  return {
    ...inArea,
    stations: found ? withLatest(found.matches, seen) : inArea.stations,
    fix,
    area,
    moveKey,
    onMove: (to) => setMoved({ area: to, since: moveKey }),
    tooFarOut,
    searched: found?.text ?? null,
    searching,
    search: (text) => {
      searching.setFailure(null);
      if (text.trim()) void run(() => find(text.trim()));
      else setFound(null);
    },
    showDriver: () => {
      if (!fix.position) locateAgain();
      setHome(fix.position);
      setAim({ atDriver: true, turn: aim.turn + 1 });
    },
  };
}
