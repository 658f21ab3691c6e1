import { type Incident, INCIDENT_MEANINGS, type Resolution } from '@petrol/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { toIso } from '../clock';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { ApiError, notFound } from '../http/api-error';
import { incidents } from './tables';

export type IncidentRow = typeof incidents.$inferSelect;

/** Does to the purchase what the operator decided. Safe to repeat, and throws if the action does not fit. */
export type SettleIncident = (incident: IncidentRow, action: Resolution['action']) => Promise<unknown>;

const toIncident = (row: IncidentRow): Incident => ({
  id: row.id,
  kind: row.kind,
  message: INCIDENT_MEANINGS[row.kind],
  sessionId: row.purchaseKind === 'FUEL' ? row.purchaseId : null,
  washId: row.purchaseKind === 'WASH' ? row.purchaseId : null,
  stationId: row.stationId,
  openedAt: toIso(row.openedAt),
  resolvedAt: toIso(row.resolvedAt),
  resolution: row.resolution,
});

const alreadyResolved = (): ApiError => new ApiError('CONFLICT', 'This incident is already resolved');

/** Oldest first. */
export async function listIncidents({ orm }: Database, withResolved: boolean): Promise<Incident[]> {
  const rows = await orm
    .select()
    .from(incidents)
    .where(withResolved ? undefined : isNull(incidents.resolvedAt))
    .orderBy(incidents.openedAt, incidents.id);
  return rows.map(toIncident);
}

export async function resolveIncident(
  { database: { orm }, clock }: Context,
  settle: SettleIncident,
  id: string,
  resolution: Resolution,
): Promise<Incident> {
  const [incident] = await orm.select().from(incidents).where(eq(incidents.id, id));
  if (!incident) throw notFound('incident');
  if (incident.resolvedAt !== null) throw alreadyResolved();
  // The money goes first: a crash in between leaves the incident open, and asking again is safe.
  await settle(incident, resolution.action);
  const [resolved] = await orm
    .update(incidents)
    .set({ resolvedAt: clock.now(), resolution })
    .where(and(eq(incidents.id, id), isNull(incidents.resolvedAt)))
    .returning();
  if (!resolved) throw alreadyResolved();
  return toIncident(resolved);
}
