/** Returns a rejection handler for an operation whose failure the user cannot act on. */
export function logFailure(operation: string): (error: unknown) => undefined {
  return (error) => {
    console.warn(`${operation} failed:`, error);
    return undefined;
  };
}
