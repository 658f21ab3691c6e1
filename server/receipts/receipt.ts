import { fromThousandths, type Receipt } from '@petrol/contract';
import { toIso } from '../clock';
import type { receipts } from './tables';

export type ReceiptRow = typeof receipts.$inferSelect;

export const receiptNumber = ({ serial }: Pick<ReceiptRow, 'serial'>): string =>
  `R-${String(serial).padStart(8, '0')}`;

export function toReceipt(row: ReceiptRow): Receipt {
  return {
    id: row.id,
    number: receiptNumber(row),
    userId: row.userId ?? '',
    kind: row.kind,
    sourceId: row.sourceId,
    stationId: row.stationId,
    stationName: row.stationName,
    seller: row.seller,
    productName: row.productName,
    pumpNumber: row.pumpNumber,
    fuel: row.fuel,
    litres: row.millilitres === null ? null : fromThousandths(row.millilitres),
    unitPrice: row.priceMills === null ? null : fromThousandths(row.priceMills),
    netCents: row.grossCents - row.vatCents,
    vatCents: row.vatCents,
    grossCents: row.grossCents,
    vatRate: row.vatRate,
    paymentMethodType: row.methodType,
    issuedAt: toIso(row.issuedAt),
    refundedAt: toIso(row.refundedAt),
    emailStatus: row.emailStatus,
    mileageKm: row.mileageKm,
    vehicle: row.vehicle,
    note: row.note,
  };
}
