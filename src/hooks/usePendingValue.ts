import { useState } from 'react';

/** Returns the latest requested value while `saveValue` runs, and `storedValue` otherwise. */
export function usePendingValue<Value>(
  storedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => Promise<void>] {
  const [pendingRequest, setPendingRequest] = useState<{ value: Value } | null>(
    null,
  );

  async function requestValue(value: Value): Promise<void> {
    const request = { value };
    setPendingRequest(request);
    await saveValue(value);
    setPendingRequest(latest => (latest === request ? null : latest));
  }

  return [pendingRequest ? pendingRequest.value : storedValue, requestValue];
}
