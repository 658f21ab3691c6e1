import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLog } from './log';

function logged(err: unknown) {
  let line = '';
  createLog('info', { write: (text) => (line = text) }).error({ err }, 'It failed');
  return line;
}

test("a database error keeps its statement and constraint, and loses the row's values", () => {
  const cause = Object.assign(new Error('duplicate key value violates unique constraint'), {
    code: '23505',
    constraint: 'users_email_unique',
    detail: 'Key (email)=(private) already exists.',
    params: ['private'],
  });
  const line = logged(new DrizzleQueryError('insert into users values ($1)', ['\n    at private'], cause));
  expect(line).not.toContain('private');
  expect(JSON.parse(line).err).toMatchObject({
    message: 'Failed query: insert into users values ($1)',
    stack: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
    cause: { code: '23505', constraint: 'users_email_unique' },
  });
});

test.each([
  [
    'a refused value',
    Object.assign(new Error('invalid input syntax for type integer: "private"'), { code: '22P02' }),
  ],
  ['a recipient', new Error('550 <private@example.org>: no such mailbox')],
  [
    "a client's headers",
    Object.assign(new Error('401'), { config: { headers: { authorization: 'private' } } }),
  ],
  ['a thrown object', { token: 'private' }],
])('%s stays out of the log', (_what, error) => {
  expect(logged(error)).toContain('It failed');
  expect(logged(error)).not.toContain('private');
});
