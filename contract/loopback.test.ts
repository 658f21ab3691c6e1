import { expect, test } from 'vitest';
import { isLoopback } from './loopback';

test.each(['localhost', '127.0.0.1', '127.255.0.9', '::1', '[::1]'])('%s is loopback', (host) => {
  expect(isLoopback(host)).toBe(true);
});

test.each(['127.999.0.1', '127.0.0.1.example.org', 'localhost.example.org', '10.0.0.1', ''])(
  '"%s" is not',
  (host) => {
    expect(isLoopback(host)).toBe(false);
  },
);
