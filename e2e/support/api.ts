export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON. */
  body: Body;
}

export interface CallOptions {
  headers?: Record<string, string>;
  /** The `Idempotency-Key`. */
  key?: string;
  signal?: AbortSignal;
}

/** One caller of the HTTP API. A string is sent as CSV, and anything else as JSON. */
export class Api {
  constructor(
    readonly url: string,
    readonly headers: Record<string, string> = {},
  ) {}

  with(headers: Record<string, string>): Api {
    return new Api(this.url, { ...this.headers, ...headers });
  }

  /** The same caller at another server. */
  at(url: string): Api {
    return new Api(url, this.headers);
  }

  async call<Body>(
    method: string,
    path: string,
    body?: unknown,
    options: CallOptions = {},
  ): Promise<Reply<Body>> {
    const isText = typeof body === 'string';
    const response = await fetch(this.url + path, {
      method,
      redirect: 'manual',
      signal: options.signal,
      body: isText ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': isText ? 'text/csv' : 'application/json' }),
        ...(options.key !== undefined && { 'idempotency-key': options.key }),
        ...this.headers,
        ...options.headers,
      },
    });
    const { status, headers } = response;
    const text = await response.text();
    return {
      status,
      headers,
      body: (headers.get('content-type')?.includes('json') ? JSON.parse(text) : text) as Body,
    };
  }

  /** The body of a call that must succeed. */
  async ok<Body>(method: string, path: string, body?: unknown, options?: CallOptions): Promise<Body> {
    const reply = await this.call<Body>(method, path, body, options);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
}
