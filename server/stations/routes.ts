import {
  idParamsSchema,
  type Station,
  stationQuerySchema,
  stationSchema,
  washProgrammeSchema,
} from '@petrol/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { notFound } from '../http/api-error';
import type { StationDirectory } from './directory';
import { canonicalId } from './import/cells';
import { listWashProgrammes } from './sites';

export function stationOrNotFound(directory: StationDirectory, id: string): Station {
  const station = directory.find(canonicalId(id));
  if (!station) throw notFound('station');
  return station;
}

export function stationRoutes(api: Api, { database }: Context, directory: StationDirectory): void {
  const config = { access: 'guest' } as const;

  api.get(
    '/stations',
    {
      config,
      schema: {
        summary: 'The nearest stations with their prices, or those that match a search',
        querystring: stationQuerySchema,
        response: { 200: stationSchema.array() },
      },
    },
    ({ query }) => directory.list(query),
  );

  api.get(
    '/stations/:id',
    {
      config,
      schema: {
        summary: 'A station with its prices',
        params: idParamsSchema,
        response: { 200: stationSchema },
      },
    },
    ({ params }) => stationOrNotFound(directory, params.id),
  );

  api.get(
    '/stations/:id/wash',
    {
      config,
      schema: {
        summary: "A station's wash programmes, cheapest first",
        params: idParamsSchema,
        response: { 200: washProgrammeSchema.array() },
      },
    },
    async ({ params }) => listWashProgrammes(database.orm, stationOrNotFound(directory, params.id).id),
  );
}
