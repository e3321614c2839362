import { getBOMEncoding, isomorphicDecode, TextDecoder } from '@exodus/bytes/encoding.js';

import { ImportError } from '../importError';

const MAX_DECLARATION_BYTES = 256;
const DECLARED_ENCODING = /^\s*<\?xml\s[^>]*?encoding\s*=\s*["']([\w.:-]+)["']/;

/** A byte order mark or white space may come before the first tag. */
const XML_START = /^[\s\u00bb-\u00ff]*(?:<|$)/;

/** Returns a function that decodes each chunk of an XML file, in the encoding that it declares. */
export function createXmlDecoder(firstChunk: Uint8Array) {
  // In UTF-16, every other byte of the declaration is zero.
  const head = isomorphicDecode(
    firstChunk.subarray(0, MAX_DECLARATION_BYTES).filter((byte) => byte !== 0),
  );
  if (!XML_START.test(head)) throw new ImportError({ code: 'notGpx' });
  const encoding = getBOMEncoding(firstChunk) ?? DECLARED_ENCODING.exec(head)?.[1] ?? 'UTF-8';
  // Any even number of bytes decodes as UTF-16, so the decoder would not report a wrong declaration.
  if (/^utf-16/i.test(encoding) && !firstChunk.includes(0)) {
    throw new ImportError({ code: 'encoding', encoding });
  }
  let decoder: InstanceType<typeof TextDecoder> | undefined;

  return (chunk: Uint8Array): string => {
    try {
      decoder ??= new TextDecoder(encoding, { fatal: true });
      return decoder.decode(chunk, { stream: true });
    } catch (error) {
      throw new ImportError({ code: 'encoding', encoding }, error);
    }
  };
}
