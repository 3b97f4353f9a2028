export interface CallResult {
  /** The name of the `@homebay/dsm` function. */
  name: string;
  ok: boolean;
  durationMs: number;
  error?: string;
}

export class CallLog {
  readonly results: CallResult[] = [];

  /** Records the outcome. Returns null after a failure, so that the other calls go on. */
  async runCall<Value>(name: string, sendCall: () => Promise<Value>): Promise<Value | null> {
    const startTime = Date.now();
    try {
      const value = await sendCall();
      this.results.push({ name, ok: true, durationMs: Date.now() - startTime });
      return value;
    } catch (error) {
      this.results.push({
        name,
        ok: false,
        durationMs: Date.now() - startTime,
        error: String(error),
      });
      return null;
    }
  }
}
