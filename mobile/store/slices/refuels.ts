import type { Session } from '@petrol/contract';
import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { canStillChange, isOlderThan, needsDriver, type Stage, stageOf } from '@/rules/refuel-stage';
import type { AppState } from '..';
import { sessionsApi } from '../api/sessions';

/** The subject of a hold's attempt. A driver has one at a time, whatever the pump. */
export const HOLD = 'hold';

export interface Choice {
  stationId: string;
  pump: number;
  prepayCents: number;
}

export interface Followed {
  session: Session;
  /** By the phone's clock, to count down from `secondsLeft`. */
  receivedAtMs: number;
  seenStage: Stage | null;
}

interface RefuelsState {
  lastChoice: Choice | null;
  followed: Record<string, Followed>;
}

const initialState: RefuelsState = { lastChoice: null, followed: {} };

const isUnseen = ({ session, seenStage }: Followed): boolean => seenStage !== stageOf(session);
export const wantsAttention = (refuel: Followed): boolean =>
  needsDriver(stageOf(refuel.session)) || isUnseen(refuel);

function follow({ followed }: RefuelsState, session: Session, receivedAtMs: number): void {
  const known = followed[session.id];
  if (known && isOlderThan(session, known.session)) return;
  followed[session.id] = { session, receivedAtMs, seenStage: known?.seenStage ?? null };
}

const { listOpenSessions, getSession, findSessionByKey, startSession, cancelSession, paySale } =
  sessionsApi.endpoints;
const isSessionReply = isAnyOf(
  getSession.matchFulfilled,
  findSessionByKey.matchFulfilled,
  startSession.matchFulfilled,
  cancelSession.matchFulfilled,
  paySale.matchFulfilled,
);

/** The last known state of each recent refuel, so that the app can show it with no network and after a kill. */
export const refuelsSlice = createSlice({
  name: 'refuels',
  initialState,
  reducers: {
    choiceConfirmed(state, { payload }: PayloadAction<Choice>) {
      state.lastChoice = payload;
      for (const refuel of Object.values(state.followed)) {
        if (!canStillChange(refuel.session) && !isUnseen(refuel)) delete state.followed[refuel.session.id];
      }
    },
    stageSeen({ followed }, { payload }: PayloadAction<{ id: string; stage: Stage }>) {
      const refuel = followed[payload.id];
      if (refuel) refuel.seenStage = payload.stage;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isSessionReply, (state, { payload, meta }) =>
        follow(state, payload, meta.fulfilledTimeStamp),
      )
      .addMatcher(listOpenSessions.matchFulfilled, (state, { payload, meta }) => {
        for (const session of payload) follow(state, session, meta.fulfilledTimeStamp);
      })
      .addMatcher(getSession.matchRejected, (state, { payload, meta }) => {
        if (payload?.code === 'NOT_FOUND') delete state.followed[meta.arg.originalArgs];
      }),
});

export const { choiceConfirmed, stageSeen } = refuelsSlice.actions;

/** The signed-in driver's refuels: first those that need them, then the newest. */
export const selectRefuels = createSelector(
  [(state: AppState) => state.refuels.followed, (state: AppState) => state.signIn.token],
  (followed, token): Followed[] =>
    Object.values(token ? followed : {}).sort(
      ({ session: a }, { session: b }) =>
        Number(needsDriver(stageOf(b))) - Number(needsDriver(stageOf(a))) ||
        b.startedAt.localeCompare(a.startedAt),
    ),
);

/** The pump and amount of a Confirm that the server has not answered. */
export const selectUnansweredChoice = ({ signIn, attempts, refuels }: AppState): Choice | null =>
  signIn.token && attempts[HOLD] ? refuels.lastChoice : null;
