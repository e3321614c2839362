import * as z from 'zod/mini';

import type { LengthUnit, Range } from '../domain/settings';
import { collapseWhitespace, MAX_NAME_LENGTH, splitGraphemes } from '../domain/text';
import {
  clampToRange,
  convertFromMetres,
  convertRangeFromMetres,
  convertToMetres,
} from '../domain/units';
import { t } from '../i18n';
import { formatShortNumber } from './numbers';

const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,500`, `1 500` or `1.500,5`: any decimals follow a separator other than the first. */
const GROUPED_THOUSANDS = /^[+-]?[1-9]\d{0,2}([., ])\d{3}((?!\1)[.,]\d+)?$/;

const formatRangeLimits = ({ min, max }: Range) => ({
  min: formatShortNumber(min),
  max: formatShortNumber(max),
});

/** `From 10 to 500 m` */
export const formatRangeHint = (range: Range, unitSymbol: string): string =>
  t('common.input.range', { ...formatRangeLimits(range), unit: unitSymbol });

/** Keeps a space only between two digits, where it changes the meaning. */
const normalizeNumber = (input: string) =>
  input
    .normalize('NFKC')
    .replace('−', '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([^\d ]) ?/g, '$1')
    .trim();

const parseDecimal = (text: string) => Number(text.replace(',', '.'));

/** The schema of a number field. It accepts a decimal point or comma, and refuses ambiguous input. */
export const createNumberSchema = (range: Range, { whole = false } = {}) =>
  z.pipe(
    z.string(),
    z.transform((input, context) => {
      const addIssue = (message: string) => {
        context.issues.push({ code: 'custom', message, input });
        return z.NEVER;
      };
      const isValid = (value: number) =>
        value >= range.min && value <= range.max && (!whole || Number.isInteger(value));
      const typed = normalizeNumber(input);
      const asDecimal = DECIMAL_NUMBER.test(typed) ? parseDecimal(typed) : NaN;
      const asThousands = GROUPED_THOUSANDS.test(typed)
        ? parseDecimal(typed.replace(/[., ]/, ''))
        : NaN;

      if (isValid(asDecimal) && isValid(asThousands)) {
        const decimal = formatShortNumber(asDecimal);
        return addIssue(t('common.input.grouped', { typed, plain: asThousands, decimal }));
      }
      if (isValid(asDecimal)) return asDecimal;
      if (isValid(asThousands)) return asThousands;
      if (typed.includes(' ')) return addIssue(t('common.input.innerSpace', { typed }));
      return addIssue(
        t(whole ? 'common.input.whole' : 'common.input.number', formatRangeLimits(range)),
      );
    }),
  );

/** The schema of a length that is typed in `unit`. Its messages use `unit`; its output is metres. */
export const createLengthSchema = (rangeM: Range, unit: LengthUnit, { whole = false } = {}) =>
  z.pipe(
    createNumberSchema(convertRangeFromMetres(rangeM, unit), { whole }),
    z.transform((length) => clampToRange(convertToMetres(length, unit), rangeM)),
  );

/** The initial text of a length field. */
export const formatLengthInput = (
  lengthM: number | undefined,
  unit: LengthUnit,
  maxDecimals = 2,
) =>
  lengthM === undefined ? '' : formatShortNumber(convertFromMetres(lengthM, unit), maxDecimals);

/** Anything but spaces, controls, zero-width characters, fillers and the blank Braille pattern. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

const isBlankText = (text: string): boolean => !VISIBLE_CHARACTER.test(text);

/** The schema of a name, a label or a note, in any script. Text with no visible character is empty. */
export const createTextSchema = ({
  required = true,
  maxLength = MAX_NAME_LENGTH,
  isMultiline = false,
} = {}) =>
  z.pipe(
    z.string(),
    z.transform((input, context) => {
      const trimmed = isMultiline ? input.trim() : collapseWhitespace(input);
      const text = isBlankText(input) ? '' : trimmed;
      const length = splitGraphemes(text).length;
      const addIssue = (message: string) => context.issues.push({ code: 'custom', message, input });
      if (required && length === 0) addIssue(t('common.input.empty'));
      if (length > maxLength) {
        addIssue(t('common.input.tooLong', { max: maxLength, length }));
      }
      return text;
    }),
  );
