import type { IncidentKind, PurchaseKind, Resolution } from '@petrol/contract';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { always, instant } from '../database/columns';

export const incidents = pgTable(
  'incidents',
  {
    id: text('id').primaryKey(),
    kind: text('kind').$type<IncidentKind>().notNull(),
    purchaseKind: text('purchase_kind').$type<PurchaseKind>().notNull(),
    purchaseId: text('purchase_id').notNull(),
    stationId: text('station_id').notNull(),
    openedAt: instant('opened_at').notNull(),
    resolvedAt: instant('resolved_at'),
    resolution: jsonb('resolution').$type<Resolution>(),
  },
  (table) => [index('incidents_open').on(table.openedAt).where(always('resolved_at is null'))],
);
