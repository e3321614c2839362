import * as z from 'zod/mini';

import type { Range } from '../domain/settings';
import { t } from '../i18n';

const MAX_TEXT_LENGTH = 120;

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const MAYBE_THOUSANDS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** The schema of a number field. It takes a decimal comma and stray spaces. */
export const typedNumber = ({ min, max }: Range, { whole = false } = {}) =>
  z.pipe(
    z.string(),
    z.transform((input, context) => {
      const refuse = (message: string) => {
        context.issues.push({ code: 'custom', message, input });
        return z.NEVER;
      };
      const fits = (value: number) =>
        value >= min && value <= max && (!whole || Number.isInteger(value));
      const typed = input.normalize('NFKC').replace(/\s/g, '').replace('−', '-');
      const decimal = DECIMAL.test(typed) ? Number(typed.replace(',', '.')) : NaN;
      const plain = MAYBE_THOUSANDS.test(typed) ? Number(typed.replace(/[.,]/, '')) : NaN;

      if (fits(plain) && fits(decimal))
        return refuse(t('common.input.grouped', { typed, plain, decimal }));
      return (
        [decimal, plain].find(fits) ??
        refuse(t(whole ? 'common.input.whole' : 'common.input.number', { min, max }))
      );
    }),
  );

/** What a reader counts as one character: a flag, or a symbol with its accents and joined parts. */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

/** The schema of a name or a label, in any script. */
export const typedText = ({ required = true } = {}) =>
  z.pipe(
    z.string(),
    z.transform((input, context) => {
      const text = input.replace(/\s+/g, ' ').trim();
      const length = text.match(CHARACTER)?.length ?? 0;
      const refuse = (message: string) => context.issues.push({ code: 'custom', message, input });
      if (required && length === 0) refuse(t('common.input.empty'));
      if (length > MAX_TEXT_LENGTH)
        refuse(t('common.input.tooLong', { max: MAX_TEXT_LENGTH, length }));
      return text;
    }),
  );
