/** Arabic and Persian keypads emit these. The low four bits of each code unit are its value. */
const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Returns the digits of `input` as ASCII, without any other character. */
export function extractDigits(input: string): string {
  return input
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
}
