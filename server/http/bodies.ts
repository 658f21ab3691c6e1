import { isUtf8 } from 'node:buffer';
import type { Api } from './api';
import { invalidField } from './api-error';

/** An empty body is fine under any content type: clients differ in what they send with a bare POST. */
export function parseJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();

  api.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null, undefined);
    if (!isUtf8(bytes)) return done(invalidField('body', 'Not UTF-8'));
    void parseJson(request, bytes.toString(), (error, body: unknown) => {
      if (error || body === null) done(invalidField('body', 'Not a JSON object'));
      else done(null, body);
    });
  });

  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0 || request.is404) done(null, undefined);
    else done(invalidField('content-type', 'Send application/json'));
  });
}
