import iconv from 'iconv-lite';
import { WebSocket } from 'ws';
import type { Forecourt } from './forecourt';
import { Till, type TillOptions } from './till';

const FIRST_PAUSE_MS = 50;

export interface DialOptions extends TillOptions {
  /** The server's HTTP address. A function is asked again at each dial. */
  serverUrl: string | (() => string);
  longestPauseMs?: number;
}

/** A till that dials in over a WebSocket, and again whenever the connection ends. */
export class DialledStation {
  readonly till: Till;
  readonly forecourt: Forecourt;
  private socket: WebSocket | null = null;
  private redial: NodeJS.Timeout | undefined;
  private failures = 0;
  private waiting: PromiseSettlers[] = [];

  constructor(private readonly options: DialOptions) {
    this.till = new Till({ ...options, onSignIn: (accepted) => this.onSignIn(accepted) });
    this.forecourt = this.till.forecourt;
    this.dial();
  }

  /** Resolves once the till is signed in, and rejects if the server refuses its key. */
  signedIn(): Promise<void> {
    if (this.till.online) return Promise.resolve();
    return new Promise((resolve, reject) => this.waiting.push({ resolve, reject }));
  }

  /** Cuts the connection and stays away until `plugIn`. The pumps carry on. */
  unplug(): void {
    const { socket } = this;
    clearTimeout(this.redial);
    this.socket = null;
    this.till.disconnect();
    socket?.terminate();
  }

  /** Dials afresh, ending any silence and any connection that is still open. */
  plugIn(): void {
    this.unplug();
    this.till.silent = false;
    this.dial();
  }

  private onSignIn(accepted: boolean): void {
    if (accepted) this.failures = 0;
    else this.socket?.close();
    for (const { resolve, reject } of this.waiting.splice(0)) {
      if (accepted) resolve();
      else reject(new Error(`The server refused the key of station ${this.options.stationId}`));
    }
    this.options.onSignIn?.(accepted);
  }

  private dial(): void {
    const { serverUrl, charset = 'UTF-8', longestPauseMs = 2000 } = this.options;
    const address = `${typeof serverUrl === 'string' ? serverUrl : serverUrl()}/openfsc`;
    const socket = new WebSocket(address.replace(/^http/, 'ws'), {
      perMessageDeflate: false,
      autoPong: false,
    });
    this.socket = socket;

    // A text frame must be UTF-8, so the other character sets travel in binary frames.
    const encode = (text: string): string | Uint8Array =>
      charset === 'UTF-8' ? text : iconv.encode(text, charset);
    socket.on('open', () => this.till.connect((line) => socket.send(encode(`${line}\r\n`))));
    socket.on('ping', (data) => {
      if (!this.till.silent) socket.pong(data);
    });
    socket.on('message', (frame: Buffer) => {
      for (const line of frame.toString().split('\r\n')) {
        if (line && this.socket === socket) this.till.receive(line);
      }
    });
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      if (this.socket !== socket) return;
      this.unplug();
      if (this.till.silent) return;
      const pauseMs = Math.min(longestPauseMs, FIRST_PAUSE_MS * (2 ** this.failures++ - 1));
      this.redial = setTimeout(() => this.dial(), pauseMs * (0.5 + Math.random() / 2));
    });
  }
}

interface PromiseSettlers {
  resolve: () => void;
  reject: (error: Error) => void;
}
