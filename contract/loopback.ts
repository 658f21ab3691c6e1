import { z } from 'zod';

/** Traffic to such a host stays on the machine, so it alone may go unencrypted. */
export const isLoopback = (host: string): boolean =>
  ['localhost', '::1', '[::1]'].includes(host) || (host.startsWith('127.') && z.regexes.ipv4.test(host));
