/** Settles as `promise` does, or rejects once `timeoutMs` has passed. */
export function rejectAfterTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`The operation exceeded timeoutMs=${timeoutMs}.`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
