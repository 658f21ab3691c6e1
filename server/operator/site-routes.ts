import { idParamsSchema, siteRequestSchema, stationKeySchema, stationSchema } from '@petrol/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import type { StationDirectory } from '../stations/directory';
import { issueStationKey } from '../stations/keys';
import { stationOrNotFound } from '../stations/routes';
import { setUpSite } from '../stations/sites';

export function siteRoutes(api: Api, { database }: Context, directory: StationDirectory): void {
  const config = { access: 'operator' } as const;

  api.put(
    '/operator/stations/:id/site',
    {
      config,
      schema: {
        summary: "Switches a station's app payment on, and sets its seller and wash programmes",
        params: idParamsSchema,
        body: siteRequestSchema,
        response: { 200: stationSchema },
      },
    },
    async ({ params, body }) => {
      const { id } = stationOrNotFound(directory, params.id);
      await setUpSite(database, id, body);
      await directory.changed([id]);
      return stationOrNotFound(directory, id);
    },
  );

  api.post(
    '/operator/stations/:id/key',
    {
      config,
      schema: {
        summary: "Issues a station's key, which is shown once and replaces the old one",
        params: idParamsSchema,
        response: { 200: stationKeySchema },
      },
    },
    ({ params }) => issueStationKey(database, stationOrNotFound(directory, params.id).id),
  );
}
