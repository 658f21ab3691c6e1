import {
  feedbackSchema,
  fromDecimal,
  incidentSchema,
  type Resolution,
  type SiteRequest,
  stationKeySchema,
  trailEntrySchema,
} from '@petrol/contract';
import type { OperatorApi } from './operator-api';
import { printable, printJson, printLine, printQuoted } from './terminal';

export { importFile } from './import-file';

interface Listing {
  json?: boolean;
}

function printList<Item>(
  items: Item[],
  { json }: Listing,
  whenEmpty: string,
  print: (item: Item) => void,
): void {
  if (json) printJson(items);
  else if (items.length === 0) printLine(whenEmpty);
  else items.forEach(print);
}

function washProgrammeOf(text: string): NonNullable<SiteRequest['washProgrammes']>[number] {
  const [, name, euros = '', days] =
    /^(.+):\s*€?\s*(\d+(?:[.,]\d{1,2})?)\s*€?\s*:\s*(\d+)\s*$/.exec(text) ?? [];
  const priceCents = fromDecimal(euros.replace(',', '.'), 2);
  if (!name || priceCents === null) {
    throw new Error(`--wash: write name:euros:days, such as "Quick wash:7.90:30", not "${text}"`);
  }
  return { name, priceCents, validityDays: Number(days) };
}

export async function setSite(
  api: OperatorApi,
  stationId: string,
  options: { seller: string; address: string; tillMethod?: string; wash?: string[] | false },
): Promise<void> {
  const data: SiteRequest = {
    seller: { name: options.seller, address: options.address },
    tillMethod: options.tillMethod,
    washProgrammes: options.wash === false ? [] : options.wash?.map(washProgrammeOf),
  };
  await api.text({ method: 'PUT', url: `/stations/${encodeURIComponent(stationId)}/site`, data });
  printLine(`Station ${stationId} takes app payment.`);
}

export async function issueKey(api: OperatorApi, stationId: string, { json }: Listing): Promise<void> {
  const url = `/stations/${encodeURIComponent(stationId)}/key`;
  const key = await api.json(stationKeySchema, { method: 'POST', url, data: {} });
  if (json) return printJson(key);
  printLine(`Access key: ${key.accessKey}`);
  printLine(`Secret:     ${key.secret}`);
  printLine('The secret is shown only now. Any earlier key of this station no longer works.');
}

export async function listIncidents(api: OperatorApi, options: Listing & { all?: boolean }): Promise<void> {
  const incidents = await api.json(incidentSchema.array(), {
    url: '/incidents',
    params: { all: options.all },
  });
  printList(incidents, options, options.all ? 'No incidents.' : 'No open incidents.', (incident) => {
    const { resolution, resolvedAt, sessionId, washId } = incident;
    printLine(`${incident.openedAt}  ${incident.kind}  ${incident.id}`);
    printQuoted(incident.message);
    printQuoted(`${sessionId ? `Session ${sessionId}` : `Wash ${washId}`}, station ${incident.stationId}`);
    if (resolution)
      printQuoted(`Resolved ${resolvedAt}: ${resolution.action} ${resolution.note ?? ''}`.trim());
  });
}

export async function resolveIncident(
  api: OperatorApi,
  incidentId: string,
  { refund, writeOff, note }: { refund?: boolean; writeOff?: boolean; note?: string },
): Promise<void> {
  if (!refund && !writeOff && !note?.trim())
    throw new Error('Say how: --refund, --write-off or --note <text>');
  const data: Resolution = { action: refund ? 'REFUND' : writeOff ? 'WRITE_OFF' : 'NOTE', note };
  await api.text({ method: 'POST', url: `/incidents/${encodeURIComponent(incidentId)}/resolve`, data });
  printLine(`Incident ${incidentId} is resolved: ${data.action}.`);
}

export async function showTrail(api: OperatorApi, sessionId: string, options: Listing): Promise<void> {
  const trail = await api.json(trailEntrySchema.array(), {
    url: `/sessions/${encodeURIComponent(sessionId)}/trail`,
  });
  printList(trail, options, 'Nothing has happened yet.', ({ at, source, text }) =>
    printLine(`${at}  ${source.padEnd(8)}  ${text}`),
  );
}

export async function exportSales(
  api: OperatorApi,
  { station, from, to }: { station?: string; from?: string; to?: string },
): Promise<void> {
  // Kept as bytes: the byte-order mark tells a spreadsheet the encoding.
  const csv = await api.text({
    url: '/sales',
    params: { stationId: station, from, to },
    responseEncoding: 'latin1',
  });
  const text = Buffer.from(csv, 'latin1').toString();
  process.stdout.write(process.stdout.isTTY ? printable(text, { lines: true }) : text);
}

export async function readFeedback(api: OperatorApi, options: Listing): Promise<void> {
  const feedback = await api.json(feedbackSchema.array(), { url: '/feedback' });
  printList(feedback, options, 'No feedback.', ({ createdAt, userId, text }) => {
    printLine(`${createdAt}  ${userId ? `driver ${userId}` : 'a guest'}`);
    printQuoted(text);
  });
}
