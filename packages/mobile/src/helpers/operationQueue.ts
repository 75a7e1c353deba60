// Runs asynchronous operations one at a time, in call order.

type EnqueueOperation = <Result>(
  operation: () => Promise<Result>
) => Promise<Result>;

/** A failed operation rejects only its own promise. */
export function createOperationQueue(): EnqueueOperation {
  let previousResult: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = previousResult.then(operation, operation);
    previousResult = result;
    return result;
  };
}
