import type { IncidentKind } from '@petrol/contract';
import { boolean, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import type { TrailLine } from './purchase';

/** The columns that the table of every kind of purchase has. */
export const purchaseColumns = {
  id: text('id').primaryKey(),
  userId: text('user_id').notNull(),
  stationId: text('station_id').notNull(),
  version: integer('version').notNull(),
  incidents: jsonb('incidents').$type<IncidentKind[]>().notNull(),
  refundOrdered: boolean('refund_ordered').notNull(),
  /** When any process should plan again. */
  dueAt: instant('due_at'),
};

/** A row a step. A trigger keeps it append-only. */
export const trail = pgTable(
  'trail',
  {
    purchaseId: text('purchase_id').notNull(),
    version: integer('version').notNull(),
    at: instant('at').notNull(),
    lines: jsonb('lines').$type<TrailLine[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.purchaseId, table.version] })],
);
