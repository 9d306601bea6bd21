const EMAIL = /[^\s@]@[^\s@.]+\.[^\s@]{2}/;
const SEVEN_DIGITS = /\d(?:[\s.()[\]\u2010-\u2015-]{0,3}\d){6}/;

const DAY_OR_MONTH = String.raw`(?:0?[1-9]|[12]\d|3[01])`;
const YEAR = String.raw`(?:19|20)\d\d`;
const DATE_FORMS = [
  String.raw`${DAY_OR_MONTH}[.\-/ ]${DAY_OR_MONTH}[.\-/ ]${YEAR}`,
  String.raw`${YEAR}[.\-/]${DAY_OR_MONTH}[.\-/]${DAY_OR_MONTH}`,
  String.raw`${DAY_OR_MONTH}[.\-/]${DAY_OR_MONTH}[.\-/]\d\d`,
];
// A date stands alone: in 06.12.24.56.78 the first three pairs are not one.
const DATE = new RegExp(String.raw`(?<!\d[.\-/]?)(?:${DATE_FORMS.join('|')})(?![.\-/]?\d)`, 'g');

/** Whether text seems to hold an e-mail address or a phone number. */
export function looksLikeContactDetails(value: string): boolean {
  const plain = value.normalize('NFKC');
  return EMAIL.test(plain) || SEVEN_DIGITS.test(plain.replace(DATE, '_'));
}
