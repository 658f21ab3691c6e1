import { formatEuros, formatLitres, formatUnitPrice, METHOD_NAMES, type Receipt } from '@petrol/contract';
import { BRAND } from '../brand';
import { toGermanWallTime } from '../german-time';
import { Html, html } from '../html';
import type { Mail } from '../mail/mailer';
import { type ReceiptRow, toReceipt } from './receipt';

type Line = [label: string, value: string | null];

/** The words of a receipt, which the text and the HTML both show. */
interface Wording {
  heading: string;
  total: string;
  stationName: string;
  refundNotice: string | null;
  sections: [label: string, value: string][][];
}

const wallTimeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});
const kilometreFormat = new Intl.NumberFormat('en-GB');

const formatTime = (iso: string): string =>
  `${wallTimeFormat.format(toGermanWallTime(Date.parse(iso)))} German time`;

function wordingOf(receipt: Receipt): Wording {
  const { kind, litres, unitPrice, pumpNumber, mileageKm, refundedAt, seller } = receipt;
  const total = formatEuros(receipt.grossCents);
  const sections: Line[][] = [
    [
      [kind === 'FUEL' ? 'Fuel' : 'Car wash', receipt.productName],
      ['Quantity', litres === null ? '1' : formatLitres(litres)],
      ['Price per litre', unitPrice === null ? null : formatUnitPrice(unitPrice)],
      ['Pump', pumpNumber === null ? null : String(pumpNumber)],
    ],
    [
      ['Net', formatEuros(receipt.netCents)],
      [`VAT ${receipt.vatRate}%`, formatEuros(receipt.vatCents)],
      ['Total', total],
      ['Paid with', METHOD_NAMES[receipt.paymentMethodType]],
    ],
    [
      ['Receipt number', receipt.number],
      ['Date', formatTime(receipt.issuedAt)],
      ['Seller', seller.name],
      ['Address', seller.address],
    ],
    [
      ['Mileage', mileageKm === null ? null : `${kilometreFormat.format(mileageKm)} km`],
      ['Vehicle', receipt.vehicle],
      ['Note', receipt.note],
    ],
  ];
  return {
    heading: `${kind === 'FUEL' ? 'Fuel' : 'Car wash'} receipt`,
    total,
    stationName: receipt.stationName,
    refundNotice: refundedAt && `Refunded in full on ${formatTime(refundedAt)}.`,
    sections: sections
      .map((lines) => lines.filter((line): line is [string, string] => Boolean(line[1])))
      .filter((lines) => lines.length > 0),
  };
}

function asText({ heading, total, stationName, refundNotice, sections }: Wording): string {
  const blocks = sections.map((lines) => lines.map(([label, value]) => `${label}: ${value}`).join('\n'));
  const paragraphs = [`${heading}: ${total}\n${stationName}`, refundNotice, ...blocks, BRAND.name];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

/** Not every mail program keeps line breaks by style. */
const withBreaks = (text: string): Html => new Html(html`${text}`.markup.replace(/\r\n?|\n/g, '<br>'));

// prettier-ignore
const asRow = ([label, value]: [string, string]): Html =>
  html`<tr valign="top"><td nowrap style="color:${BRAND.muted}">${label}</td><td align="right">${withBreaks(value)}</td></tr>\n`;

// prettier-ignore
const asTable = (lines: [string, string][]): Html =>
  html`<table width="100%" cellpadding="4" style="padding:12px 14px;border-top:1px solid ${BRAND.border};font:inherit;color:inherit">\n${lines.map(asRow)}</table>\n`;

// Mail programs drop style sheets, so styles are inline. Indentation would only add bytes to every mail.
// prettier-ignore
function asHtml({ heading, total, stationName, refundNotice, sections }: Wording): string {
  const refund = refundNotice === null ? [] : html`<p style="margin:0;padding:14px 20px;background:${BRAND.lime};font-weight:700;text-align:center">${refundNotice}</p>`;
  return html`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${heading}</title></head>
<body style="margin:0;padding:20px 12px;background:${BRAND.screen};color:${BRAND.ink};font:15px/1.4 ${BRAND.font};overflow-wrap:anywhere">
<div style="max-width:480px;margin:0 auto;border-radius:20px;overflow:hidden;background:#fff">
<div style="padding:28px 20px;background:${BRAND.ink};color:#fff;text-align:center">
<h1 style="margin:0;font-size:12px;letter-spacing:1.5px;text-transform:uppercase">${heading}</h1>
<p style="margin:4px 0;color:${BRAND.lime};font-size:36px;font-weight:700">${total}</p>
${withBreaks(stationName)}</div>
${refund}${sections.map(asTable)}</div>
<p style="color:${BRAND.muted};font-size:12px;text-align:center">${BRAND.name}</p>
</body></html>
`.markup;
}

export function receiptMail(row: ReceiptRow, to: string): Mail {
  const receipt = toReceipt(row);
  const wording = wordingOf(receipt);
  const what = `${receipt.refundedAt ? 'Refunded: receipt' : 'Your receipt'} ${receipt.number}`;
  return {
    to,
    subject: `${what}, ${wording.total} at ${receipt.stationName.replace(/\s+/g, ' ')}`,
    text: asText(wording),
    html: asHtml(wording),
    headers: { 'X-Receipt-Number': receipt.number, 'X-Receipt-Source': receipt.sourceId },
  };
}
