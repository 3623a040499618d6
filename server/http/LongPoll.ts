import type { Socket } from 'node:net';

/** The waiting state of one request. It closes after `timeoutMs` or when the client disconnects. */
export class LongPoll {
  private readonly socket: Socket;
  private readonly timer: NodeJS.Timeout;
  private hasUnreadChange = false;
  private isClosed = false;
  private resume: (() => void) | null = null;

  constructor(timeoutMs: number, socket: Socket) {
    this.socket = socket.on('close', this.close);
    this.timer = setTimeout(this.close, timeoutMs);
  }

  signalChange(): void {
    this.hasUnreadChange = true;
    this.resume?.();
  }

  /** Resolves true after a change since the previous call, and false once the poll has closed. */
  async waitForChange(): Promise<boolean> {
    if (!this.hasUnreadChange && !this.isClosed) {
      await new Promise<void>(resolve => (this.resume = resolve));
    }
    this.hasUnreadChange = false;
    return !this.isClosed;
  }

  readonly close = (): void => {
    this.isClosed = true;
    clearTimeout(this.timer);
    this.socket.off('close', this.close);
    this.resume?.();
  };
}
