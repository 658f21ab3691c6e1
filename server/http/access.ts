import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import { MINUTE_MS, SECOND_MS } from '../clock';
import { hashSecret, matchesHash } from '../secrets';
import type { Settings } from '../settings';
import type { Api } from './api';
import { ApiError, TooOftenError } from './api-error';

/** Who may call a route. A `station` route checks its own credentials. */
export type Access = 'guest' | 'driver' | 'operator' | 'station';

export type FindUser = (token: string) => Promise<string | null>;

declare module 'fastify' {
  interface FastifyContextConfig {
    access: Access;
  }
  interface FastifyRequest {
    /** On a `guest` route: the caller, if a valid token came along. */
    signedInUserId: string | null;
    /** On a `driver` route: the caller. */
    readonly userId: string;
  }
}

/** A whole network may dial in through one gateway, several times over. */
const STATION_CALLS_PER_MINUTE = 20_000;
const CALLERS_TRACKED = 100_000;

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The caller's address, behind a trusted proxy too. One IPv6 network counts as one address. */
export const callerAddress = (request: FastifyRequest): string => normalizeIP(request.ip ?? '');

export const signInNeeded = (): ApiError => new ApiError('UNAUTHORISED', 'Sign in to continue');

/** Checks access and the rate of calls before a body is read. A route that declares no access stops the start. */
export async function guardRoutes(api: Api, settings: Settings, findUser: FindUser): Promise<void> {
  api.decorateRequest('signedInUserId', null);
  api.decorateRequest('userId', {
    getter() {
      if (this.signedInUserId === null) throw signInNeeded();
      return this.signedInUserId;
    },
  });

  await api.register(rateLimit, { global: false });
  const limitTo = (max: number): ((request: FastifyRequest) => Promise<void>) => {
    const options = {
      max,
      timeWindow: MINUTE_MS,
      cache: CALLERS_TRACKED,
      keyGenerator: (request: FastifyRequest) => request.signedInUserId ?? callerAddress(request),
    };
    const count = api.createRateLimit(options);
    return async (request) => {
      const usage = await count(request);
      if (!usage.isAllowed && usage.isExceeded) throw new TooOftenError(usage.ttlInSeconds * SECOND_MS);
    };
  };
  const limitCalls = limitTo(settings.rateLimitPerMinute);
  const operatorHash = hashSecret(settings.operatorToken);

  async function admitAnyone(request: FastifyRequest): Promise<void> {
    const token = bearerToken(request);
    if (token) request.signedInUserId = await findUser(token);
    await limitCalls(request);
  }

  const guards: Record<Access, onRequestAsyncHookHandler> = {
    guest: admitAnyone,
    async driver(request) {
      await admitAnyone(request);
      if (request.signedInUserId === null) throw signInNeeded();
    },
    async operator(request) {
      if (matchesHash(bearerToken(request), operatorHash)) return;
      await limitCalls(request);
      throw new ApiError('UNAUTHORISED', 'This needs the operator token');
    },
    station: limitTo(Math.max(STATION_CALLS_PER_MINUTE, settings.rateLimitPerMinute)),
  };

  api.addHook('onRoute', (route) => {
    const guard = route.config && guards[route.config.access];
    if (!guard) throw new Error(`${String(route.method)} ${route.url} must declare config.access`);
    const isOpenToAll = route.config?.access === 'guest' && route.config.rateLimit === false;
    if (!isOpenToAll) route.onRequest = [guard, route.onRequest ?? []].flat();
  });
}
