import type { FakePermission } from '../fakePermission';

interface NativeCall {
  name: string;
  kind: 'read' | 'write';
}

/** `ignore` resolves a delete without effect. `rejectAfterEffect` applies a write, then rejects. */
type Fault = 'reject' | 'ignore' | 'rejectAfterEffect';

export type CallSimulator = ReturnType<typeof createCallSimulator>;

export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Adds latency, the permission check, injected faults and statistics to the fake's calls. */
export function createCallSimulator(
  permission: FakePermission,
  permissionErrorCode: string,
  waitForCommit?: () => Promise<unknown>,
) {
  const failsNextCall = { read: false, write: false };
  const statistics = { read: 0, write: 0, maxConcurrency: 0 };
  let selectFault: ((call: NativeCall) => Fault | undefined) | undefined;
  let latencyMs = 0;
  let activeCallCount = 0;
  let moduleTimeMs = 0;

  function executeCall<Result>(call: NativeCall, operation: () => Result): Result {
    if (!permission.getResponse().granted) {
      throw createNativeError(permissionErrorCode, `${call.name} requires calendar access`);
    }
    const fault = failsNextCall[call.kind] ? 'reject' : selectFault?.(call);
    failsNextCall[call.kind] = false;
    if (!fault) return operation();
    if (fault === 'ignore') return undefined as Result;
    if (fault === 'rejectAfterEffect') operation();
    throw createNativeError('ERR_INJECTED', `Injected failure of ${call.name}`);
  }

  async function runCall<Result>(call: NativeCall, operation: () => Result): Promise<Result> {
    statistics[call.kind] += 1;
    activeCallCount += 1;
    statistics.maxConcurrency = Math.max(statistics.maxConcurrency, activeCallCount);
    await (latencyMs > 0 ? new Promise((resolve) => setTimeout(resolve, latencyMs)) : undefined);
    const startTimeMs = performance.now();
    try {
      return executeCall(call, operation);
    } finally {
      moduleTimeMs += performance.now() - startTimeMs;
      activeCallCount -= 1;
      if (call.kind === 'write') await waitForCommit?.();
    }
  }

  return {
    runRead: <Result>(name: string, operation: () => Result) =>
      runCall({ name, kind: 'read' }, operation),
    runWrite: <Result>(name: string, operation: () => Result) =>
      runCall({ name, kind: 'write' }, operation),
    controls: {
      failNextRead: () => void (failsNextCall.read = true),
      failNextWrite: () => void (failsNextCall.write = true),
      /** `selector` runs before every call. */
      setFaultSelector: (selector: typeof selectFault) => void (selectFault = selector),
      setLatency: (newLatencyMs: number) => void (latencyMs = newLatencyMs),
      getReadCount: () => statistics.read,
      getWriteCount: () => statistics.write,
      getMaxConcurrency: () => statistics.maxConcurrency,
      /** The synchronous time spent in the fake since the previous call. */
      takeModuleTimeMs: () => {
        const result = moduleTimeMs;
        moduleTimeMs = 0;
        return result;
      },
    },
  };
}
