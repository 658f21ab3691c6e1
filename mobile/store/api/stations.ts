import type { Station, StationQuery, WashProgramme } from '@petrol/contract';
import { api } from './base';

const stationUrl = (id: string): string => `/stations/${encodeURIComponent(id)}`;

export const stationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listStations: build.query<Station[], Partial<StationQuery>>({
      query: (params) => ({ url: '/stations', params }),
      providesTags: ['Stations'],
    }),
    getStation: build.query<Station, string>({ query: stationUrl, providesTags: ['Stations'] }),
    listWashProgrammes: build.query<WashProgramme[], string>({ query: (id) => `${stationUrl(id)}/wash` }),
  }),
});

export const { useListStationsQuery, useGetStationQuery, useListWashProgrammesQuery } = stationsApi;
