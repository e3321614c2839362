import type { LogFields } from '../../ports/logger';
import { ERROR_VOCABULARY } from './errorVocabulary';

const REDACTED = '*';
const MAX_MESSAGE_LENGTH = 1000;
const MAX_WORD_COUNT = 40;
const MAX_FRAME_COUNT = 3;
const PROGRAMMING_ERROR_NAMES = ['TypeError', 'ReferenceError', 'RangeError'];

/** JSON, quotations and paths of exported files: a user's text in these may use listed words. */
const DATA_SPANS = [/[{[].*/g, /["“].*["”]/g, /‘.*’/g, /(^|\s)'.*'/g, /\S*\/.*\.(gpx|png)/g];

const ERROR_CLASS_NAME = /^[a-z.$]*(Error|Exception)$/i;
const ERROR_CODE = /^(E[A-Z_]+|-?\d{1,4})$/;
const TECHNICAL_TOKENS = [
  /^([a-z]+\.)+[A-Za-z$]+(Error|Exception)$/,
  /^android\.permission\.[A-Z_]+$/,
  /^(Domain=)?[A-Za-z]+ErrorDomain$/,
  /^(Code|version)=-?\d{1,4}$/,
  /^timeoutMs=\d+$/,
];

function redactToken(token: string): string {
  const word = token.replace(/^\(|[).,:;!]+$/g, '').replace('’', "'");
  const isAllowed =
    ERROR_VOCABULARY.has(word.toLowerCase()) ||
    TECHNICAL_TOKENS.some((pattern) => pattern.test(word));
  return isAllowed ? word : REDACTED;
}

/** No pattern can recognise every name or secret, so only what is known to be safe is kept. */
function redactMessage(message: string): string {
  let text = message.slice(0, MAX_MESSAGE_LENGTH).replace(/\s+/g, ' ');
  for (const span of DATA_SPANS) text = text.replace(span, ` ${REDACTED} `);
  return (text.match(/\S+/g) ?? [])
    .map(redactToken)
    .filter((word, index, words) => word !== REDACTED || words[index - 1] !== REDACTED)
    .slice(0, MAX_WORD_COUNT)
    .join(' ');
}

/** The top frames as `function:line:column`, without the message or any path. */
function describeStack({ stack = '', message }: Error): string {
  const frames = stack.replace(message, '').matchAll(/^\s+at (?:([\w.$]+) )?.*(:\d+:\d+)\)?$/gm);
  return [...frames]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = 'anonymous', location]) => `${functionName}${location}`)
    .join(' ');
}

export const isProgrammingError = (error: unknown): error is Error =>
  PROGRAMMING_ERROR_NAMES.includes(Object(error).name);

/** What the log may hold of any thrown value. */
export function describeError(error: unknown): LogFields {
  const { name, code, message = error }: Record<string, unknown> = Object(error);
  return {
    ...(ERROR_CLASS_NAME.test(String(name)) && { type: String(name) }),
    ...(ERROR_CODE.test(String(code)) && { code: String(code) }),
    cause: typeof message === 'string' ? redactMessage(message) : REDACTED,
    ...(isProgrammingError(error) && { stack: describeStack(error) }),
  };
}
