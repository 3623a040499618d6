/** Runs operations one at a time, in the order of their arrival. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(operation);
    // The caller receives the rejection. It must not prevent later operations.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
