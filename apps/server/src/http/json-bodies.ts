import { ApiError } from './api-error.ts';
import type { Api } from './route-types.ts';

const utf8 = new TextDecoder('utf-8', { fatal: true });
const notJson = () => new ApiError(400, 'invalid_request', 'The request must be JSON, in UTF-8.');

/**
 * A body is JSON whatever type it names, since `fetch` and `curl -d` name others by default, and no body is `{}`.
 * Nothing rides on cookies, so this opens no door to another site's forms.
 */
export function readBodiesAsJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    let text: string;
    try {
      text = utf8.decode(bytes).trim();
    } catch {
      return done(notJson());
    }
    void parseJson(request, text || '{}', (error, body) => done(error && notJson(), body));
  });
  api.addHook('preValidation', async (request) => void (request.body ??= {}));
}
