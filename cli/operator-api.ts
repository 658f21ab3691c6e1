import { apiErrorSchema, isLoopback } from '@petrol/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { EXIT_BAD_SETTING, Failure } from './failure';

const TIMEOUT_MS = 600_000;

function serverAddress(url: string | undefined): URL {
  const address = URL.parse(url ?? '');
  if (!address || !/^https?:$/.test(address.protocol) || address.username) {
    throw new Failure(
      'PUBLIC_URL: set it, or --url, to the server’s address, such as https://pay.example.com',
      EXIT_BAD_SETTING,
    );
  }
  if (address.protocol === 'http:' && !isLoopback(address.hostname)) {
    throw new Failure(
      `PUBLIC_URL: ${address.origin} is plain HTTP, which would expose the token. Use https.`,
      EXIT_BAD_SETTING,
    );
  }
  return address;
}

function jsonOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function refusalOf({ status, data }: AxiosResponse<string>, address: URL): Error {
  const { data: refusal } = apiErrorSchema.safeParse(jsonOrNothing(data));
  if (!refusal)
    return new Error(`${address.origin} answered with status ${status}. Is it the server’s address?`);
  if (status === 401) return new Failure('OPERATOR_TOKEN: the server does not accept it', EXIT_BAD_SETTING);
  const fields = Object.entries(refusal.fields ?? {})
    .filter(([, problem]) => !refusal.message.includes(problem))
    .map(([field, problem]) => `\n  ${field}: ${problem}`);
  return new Error(refusal.message + fields.join(''));
}

/** The operator's routes of one server. */
export class OperatorApi {
  readonly #address: URL;
  readonly #token: string;

  constructor(url: string | undefined, token: string | undefined) {
    this.#address = serverAddress(url);
    if (!token?.trim()) throw new Failure('OPERATOR_TOKEN: set it to the server’s token', EXIT_BAD_SETTING);
    this.#token = token.trim();
  }

  async text(request: AxiosRequestConfig): Promise<string> {
    const reply = await axios<string>({
      ...request,
      baseURL: `${this.#address.href.replace(/\/+$/, '')}/operator`,
      headers: { ...request.headers, authorization: `Bearer ${this.#token}` },
      // Either would hand the token to a host that the operator did not name.
      maxRedirects: 0,
      proxy: false,
      responseType: 'text',
      timeout: TIMEOUT_MS,
      validateStatus: null,
    }).catch((error: NodeJS.ErrnoException) => {
      throw new Error(`No answer from ${this.#address.origin}: ${error.message || error.code}`);
    });
    if (reply.status >= 300) throw refusalOf(reply, this.#address);
    return reply.data;
  }

  async json<Reply>(schema: z.ZodType<Reply>, request: AxiosRequestConfig): Promise<Reply> {
    const reply = schema.safeParse(jsonOrNothing(await this.text(request)));
    if (reply.success) return reply.data;
    throw new Error(`${this.#address.origin} gave an unexpected reply:\n${z.prettifyError(reply.error)}`);
  }
}
