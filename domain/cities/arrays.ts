/** Returns `values[index]` where a missing element means that the bundled data is corrupt. */
export function getElement<T>(values: readonly T[], index: number): T {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(`index ${index} is out of bounds for length ${values.length}`);
  }
  return value;
}

/** Binary search for the index of the first element that is not less than `target`. */
export function findLowerBound<T extends string | number>(
  sortedValues: readonly T[],
  target: T,
): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getElement(sortedValues, middle) < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
