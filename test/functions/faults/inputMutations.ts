import fc from 'fast-check';

const SEED = 20270108;

const HUGE_STRING = 'x'.repeat(200_000);
const HUGE_ARRAY = Array.from({ length: 2000 }, (_, index) => `item-${index}`);
const DEEPLY_NESTED_OBJECT = JSON.parse(`${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}`);
const MALFORMED_IDS = ['a/b', '../users', '__name__', '.', '', 'a b'];

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Returns copies of `input` in which one field at a time has each of `listValues(field)`. */
function mutateFields(input, listValues) {
  return Object.entries(input).flatMap(([key, value]) => {
    const nestedValues = isObject(value) ? mutateFields(value, listValues) : [];
    return [...listValues(key, value), ...nestedValues].map((next) => ({ ...input, [key]: next }));
  });
}

/** Inputs that no operation may accept. */
export function listMalformedInputs(validInput) {
  const fieldMutations = mutateFields(validInput, (key, value) => [
    typeof value === 'boolean' ? 'true' : true,
    -1.5,
    HUGE_STRING,
    HUGE_ARRAY,
    DEEPLY_NESTED_OBJECT,
    ...(/Id$|Key$/.test(key) ? MALFORMED_IDS : []),
  ]);
  return [null, 'text', 7, [], ...fieldMutations];
}

/** Inputs of the right types with random or extreme values, which may or may not be acceptable. */
export function listWellTypedInputs(validInput) {
  return mutateFields(validInput, (_key, value) => {
    if (typeof value === 'number') return [0, -1, Number.MAX_SAFE_INTEGER];
    if (typeof value !== 'string' && value !== null) return [];
    const randomStrings = fc.sample(fc.string({ unit: 'binary' }), { seed: SEED, numRuns: 3 });
    return [...randomStrings, 'constructor', '0000-01-01', '9999-12-31', '99999999', '\ud83d'];
  });
}
