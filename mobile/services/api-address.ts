import { isLoopback } from '@petrol/contract';
import { Platform } from 'react-native';

interface Build {
  configured: string | undefined;
  /** Null on a phone. */
  pageOrigin: string | null;
  release: boolean;
}

function isLocalHttp(address: string): boolean {
  const url = URL.parse(address);
  return url?.protocol === 'http:' && isLoopback(url.hostname);
}

export function resolveApiAddress({ configured, pageOrigin, release }: Build): string {
  const address = configured?.trim().replace(/\/+$/, '') || pageOrigin;
  if (!address) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built.');
  const trustedByBrowser = pageOrigin !== null && (address === pageOrigin || isLocalHttp(address));
  if (release && !/^https:\/\//i.test(address) && !trustedByBrowser) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS address, but this app was built with ${address}.`);
  }
  return address;
}

export const apiAddress = (): string =>
  resolveApiAddress({
    configured: process.env.EXPO_PUBLIC_API_URL,
    pageOrigin: Platform.OS === 'web' ? window.location.origin : null,
    release: !__DEV__,
  });
