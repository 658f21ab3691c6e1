import type { Api } from './api';
import { invalidField } from './api-error';

/** An empty body is fine under any content type: clients differ in what they send with a bare POST. */
export function parseJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();

  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') return done(null, undefined);
    void parseJson(request, text, (error, body: unknown) => {
      if (error || body === null) done(invalidField('body', 'Not a JSON object'));
      else done(null, body);
    });
  });

  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0 || request.is404) done(null, undefined);
    else done(invalidField('content-type', 'Send application/json'));
  });
}
