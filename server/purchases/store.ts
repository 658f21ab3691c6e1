import { type Fuel, type PurchaseKind, splitVat, VAT_RATE_PERCENT } from '@petrol/contract';
import { getTableColumns, getTableName, type InferSelectModel } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isDeepStrictEqual } from 'node:util';
import { toIso } from '../clock';
import { type JsonRow, type RowCodec, rowCodec } from '../database/columns';
import type { Database, Statement } from '../database/database';
import type { Payment } from '../payments/payment';
import { payments } from '../payments/tables';
import { type Change, newlyPaid, paidWith, type Purchase, type PurchaseStore } from './purchase';

/** What a receipt says was bought. */
export interface ReceiptItem {
  productName: string;
  pumpNumber?: number;
  fuel?: Fuel | null;
  millilitres?: number;
  priceMills?: number;
}

export interface PurchaseTable<P extends Purchase, Table extends PgTable> {
  kind: PurchaseKind;
  /** Has `purchaseColumns`. */
  table: Table;
  toRow(purchase: P): InferSelectModel<Table>;
  fromRow(row: InferSelectModel<Table>, payments: Payment[]): P;
  /** Null if a payment bought nothing, and so gets no receipt. */
  receiptItem(purchase: P): ReceiptItem | null;
  /** A receipt's mail has become due. */
  onReceipt(): void;
}

/** A part of the saving statement. Each reads `saved`, so none writes if the version was outdated. */
interface Part {
  name: string;
  sql(parameter: string): string;
}

const columnNames = (table: PgTable): string[] =>
  Object.values(getTableColumns(table)).map(({ name }) => name);
export const paymentCodec = rowCodec(payments);

const PAYMENTS: Part = {
  name: 'p',
  sql: (rows) => `
    insert into payments select r.* from saved, json_populate_recordset(null::payments, ${rows}) r
    on conflict (id) do update set ${columnNames(payments)
      .map((name) => `${name} = excluded.${name}`)
      .join()}`,
};
const TRAIL: Part = {
  name: 't',
  sql: (lines) =>
    `insert into trail (purchase_id, version, at, lines) select id, version, $2, ${lines} from saved`,
};
const INCIDENTS: Part = {
  name: 'i',
  sql: (rows) => `
    insert into incidents (id, kind, purchase_kind, purchase_id, station_id, opened_at)
    select gen_random_uuid(), r.kind, r.purchase_kind, saved.id, saved.station_id, $2
    from saved, json_populate_recordset(null::incidents, ${rows}) r`,
};
// The seller is frozen here. A deleted account's receipt is issued for the tax office alone.
const RECEIPT: Part = {
  name: 'r',
  sql: (row) => `
    insert into receipts (id, user_id, kind, source_id, station_id, station_name, seller, product_name, pump_number,
      fuel, millilitres, price_mills, gross_cents, vat_cents, vat_rate, method_type, issued_at, email_due_at)
    select r.id, (select id from users where id = saved.user_id and deletion_requested_at is null), r.kind, saved.id,
      stations.id, stations.name, sites.seller, r.product_name, r.pump_number, r.fuel, r.millilitres, r.price_mills,
      r.gross_cents, r.vat_cents, r.vat_rate, r.method_type, $2, $2
    from saved join stations on stations.id = saved.station_id join sites on sites.station_id = stations.id,
      json_populate_record(null::receipts, ${row}) r`,
};
const REFUND: Part = {
  name: 'f',
  sql: (id) => `update receipts set refunded_at = $2, email_due_at = $2 from saved where receipts.id = ${id}`,
};

/** Keeps purchases in SQL. A step, with its payments, trail, incidents and receipt, is one statement. */
export class SqlPurchaseStore<P extends Purchase, Table extends PgTable> implements PurchaseStore<P> {
  private readonly name: string;
  private readonly codec: RowCodec<InferSelectModel<Table>>;
  private readonly statements = new Map<string, Statement>();
  private readonly byId: Statement;
  private readonly atVersion: Statement;

  constructor(
    protected readonly database: Database,
    private readonly shape: PurchaseTable<P, Table>,
  ) {
    this.name = getTableName(shape.table);
    this.codec = rowCodec(shape.table);
    this.byId = this.selection('by-id', 'where id = $1');
    this.atVersion = {
      name: `${this.name}-at-version`,
      text: `select true from ${this.name} where id = $1 and version = $2`,
    };
  }

  /** A statement for `select`. `rest` is what follows the table's name. */
  selection(name: string, rest: string): Statement {
    return {
      name: `${this.name}-${name}`,
      text: `
        select to_json(${this.name}) as row,
          (select json_agg(p order by attempt) from payments p where purchase_id = ${this.name}.id) as payments
        from ${this.name} ${rest}`,
    };
  }

  async select(selection: Statement, values: unknown[]): Promise<P[]> {
    const found = await this.database.query<{ row: JsonRow; payments: JsonRow[] }>(selection, values);
    return found.map((each) =>
      this.shape.fromRow(this.codec.decode(each.row), each.payments.map(paymentCodec.decode)),
    );
  }

  async load(id: string, known?: P): Promise<P | null> {
    if (known && (await this.database.query(this.atVersion, [id, known.version])).length > 0) return known;
    return (await this.select(this.byId, [id]))[0] ?? null;
  }

  async save(change: Change<P>): Promise<boolean> {
    const parts = this.partsOf(change);
    const row = JSON.stringify(this.codec.encode(this.shape.toRow(change.after)));
    const saved = await this.database.query(this.saving(change.before === null, [...parts.keys()]), [
      row,
      toIso(change.at),
      change.after.id,
      change.after.version - 1,
      ...parts.values(),
    ]);
    if (saved.length > 0 && (parts.has(RECEIPT) || parts.has(REFUND))) this.shape.onReceipt();
    return saved.length > 0;
  }

  private partsOf(change: Change<P>): Map<Part, string> {
    const { before, after, trail } = change;
    const parts = new Map<Part, string>();
    const addRows = (part: Part, rows: unknown[]): void =>
      void (rows.length && parts.set(part, JSON.stringify(rows)));
    const changed = after.payments.filter(
      (payment, index) => !isDeepStrictEqual(payment, before?.payments[index]),
    );
    const opened = after.incidents.slice(before?.incidents.length);
    addRows(PAYMENTS, changed.map(paymentCodec.encode));
    addRows(TRAIL, trail);
    addRows(
      INCIDENTS,
      opened.map((kind) => ({ kind, purchase_kind: this.shape.kind })),
    );

    const paid = paidWith(after);
    const item = paid && this.shape.receiptItem(after);
    if (!item) return parts;
    if (newlyPaid(change)) parts.set(RECEIPT, JSON.stringify(this.receiptRow(paid, item)));
    else if (changed.includes(paid) && paid.state === 'REFUNDED') parts.set(REFUND, paid.id);
    return parts;
  }

  private receiptRow(paid: Payment, item: ReceiptItem): JsonRow {
    return {
      id: paid.id,
      kind: this.shape.kind,
      product_name: item.productName,
      pump_number: item.pumpNumber,
      fuel: item.fuel,
      millilitres: item.millilitres,
      price_mills: item.priceMills,
      gross_cents: paid.capturedCents,
      vat_cents: splitVat(paid.capturedCents).vatCents,
      vat_rate: VAT_RATE_PERCENT,
      method_type: paid.methodType,
    };
  }

  private saving(isNew: boolean, parts: Part[]): Statement {
    const name = `${this.name}-${isNew ? 'insert' : 'update'}-${parts.map((part) => part.name).join('')}`;
    const known = this.statements.get(name);
    if (known) return known;

    const columns = columnNames(this.shape.table).join();
    const row = `select ${columns} from json_populate_record(null::${this.name}, $1)`;
    const write = isNew
      ? `insert into ${this.name} (${columns}) ${row} where id = $3 and version = $4::int + 1`
      : `update ${this.name} set (${columns}) = (${row}) where id = $3 and version = $4`;
    const text = `
      with saved as (${write} returning id, version, user_id, station_id)
      ${parts.map((part, index) => `, ${part.name} as (${part.sql(`$${index + 5}`)})`).join('')}
      select $2::timestamptz is null from saved`;
    this.statements.set(name, { name, text });
    return { name, text };
  }
}
