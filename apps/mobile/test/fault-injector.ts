/** These only compute a URI, so they cannot fail. */
const PURE_METHOD_PATTERN = /^get\w+Uri$/;

/** Makes one call fail: the call with a given index among all calls to the wrapped adapters. */
export function createFaultInjector() {
  let remainingCallCount = Infinity;

  return {
    failAtCall(callIndex: number): void {
      remainingCallCount = callIndex;
    },
    /** Returns whether the failure has happened. */
    disarmFault(): boolean {
      const hasFailed = remainingCallCount < 0;
      remainingCallCount = Infinity;
      return hasFailed;
    },
    wrapAdapter<Adapter extends object>(adapter: Adapter): Adapter {
      const methods = Object.entries(adapter).map(([name, method]) => [
        name,
        (...parameters: unknown[]) =>
          !PURE_METHOD_PATTERN.test(name) && remainingCallCount-- === 0
            ? Promise.reject(new Error(`Injected failure in ${name}`))
            : method(...parameters),
      ]);
      return Object.fromEntries(methods);
    },
  };
}
