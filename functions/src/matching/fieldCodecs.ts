import { fromDayNumber, toDayNumber, type Day } from '../../../domain/days';

/** An element of a split entry. It is undefined only if the entry is corrupt. */
type Field = string | undefined;

const RADIX = 36;

export function decodeNumber(field: Field): number {
  return Number.parseInt(field ?? '', RADIX);
}

export function encodeFlag(value: boolean): string {
  return value ? '1' : '0';
}

export function decodeFlag(field: Field): boolean {
  return field === '1';
}

export function encodeDay(day: Day): string {
  return toDayNumber(day).toString(RADIX);
}

export function decodeDay(field: Field): Day {
  return fromDayNumber(decodeNumber(field));
}

export function encodeEnum<Value>(vocabulary: readonly Value[], value: Value): string {
  return vocabulary.indexOf(value).toString(RADIX);
}

export function decodeEnum<Value>(vocabulary: readonly Value[], field: Field): Value {
  const value = vocabulary[decodeNumber(field)];
  if (value === undefined) {
    throw new RangeError(`field "${field}" is not an index of [${vocabulary.join(', ')}]`);
  }
  return value;
}

/** The bit mask has 32 bits, so `vocabulary` must have at most 32 values. */
export function encodeSet<Value>(vocabulary: readonly Value[], values: Value[]): string {
  const bitMask = vocabulary.reduce(
    (mask, value, index) => (values.includes(value) ? mask | (1 << index) : mask),
    0,
  );
  return bitMask.toString(RADIX);
}

export function decodeSet<Value>(vocabulary: readonly Value[], field: Field): Value[] {
  const bitMask = decodeNumber(field);
  return vocabulary.filter((_, index) => (bitMask & (1 << index)) !== 0);
}
