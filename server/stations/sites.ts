import type { SiteRequest, WashProgramme } from '@petrol/contract';
import { eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database';
import { sites, washProgrammes } from './tables';

const DEFAULT_TILL_METHOD = 'app';

type Offer = Pick<WashProgramme, 'name' | 'priceCents' | 'validityDays'>;

const termsOf = ({ name, priceCents, validityDays }: Offer): string =>
  `${priceCents} ${validityDays} ${name}`;

export function listWashProgrammes(orm: Database['orm'], stationId: string): Promise<WashProgramme[]> {
  return orm
    .select()
    .from(washProgrammes)
    .where(eq(washProgrammes.stationId, stationId))
    .orderBy(washProgrammes.priceCents, washProgrammes.name);
}

/** A programme keeps its id only while its terms stand, so no driver pays a price that they did not see. */
async function replaceWashProgrammes(
  orm: Database['orm'],
  stationId: string,
  offers: Offer[],
): Promise<void> {
  const missing = new Map(offers.map((offer) => [termsOf(offer), offer]));
  const withdrawnIds: string[] = [];
  for (const programme of await listWashProgrammes(orm, stationId)) {
    if (!missing.delete(termsOf(programme))) withdrawnIds.push(programme.id);
  }
  if (withdrawnIds.length > 0)
    await orm.delete(washProgrammes).where(inArray(washProgrammes.id, withdrawnIds));
  const added = [...missing.values()].map((offer) => ({ id: randomUUID(), stationId, ...offer }));
  if (added.length > 0) await orm.insert(washProgrammes).values(added);
}

/** Switches app payment on. An optional part that is left out stays as it is. */
export async function setUpSite(database: Database, stationId: string, site: SiteRequest): Promise<void> {
  const { seller, tillMethod } = site;
  await database.orm.transaction(async (transaction) => {
    // This locks the site's row, so two set-ups of one station take turns.
    await transaction
      .insert(sites)
      .values({ stationId, seller, tillMethod: tillMethod ?? DEFAULT_TILL_METHOD })
      .onConflictDoUpdate({ target: sites.stationId, set: { seller, tillMethod } });
    if (site.washProgrammes) await replaceWashProgrammes(transaction, stationId, site.washProgrammes);
  });
}
