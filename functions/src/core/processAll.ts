/** Processes every item in order even if some fail, and then throws the failures together. */
export async function processAll<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const item of items) {
    await processItem(item).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} failed. First error: ${String(errors[0])}`);
  }
}
