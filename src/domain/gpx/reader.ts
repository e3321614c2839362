import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { ImportError } from '../importError';
import {
  createContentBuilder,
  type GpxElement,
  type GpxHandlers,
  type GpxSkippedCounts,
} from './contentBuilder';
import { createNameResolver } from './elementNames';
import { createXmlDecoder } from './xmlDecoder';

type ChildKinds = ReadonlyMap<string | null, 'element' | 'text'>;

const defineChildren = (elements: string[], texts: string[]): ChildKinds =>
  new Map([
    ...elements.map((name) => [name, 'element'] as const),
    ...texts.map((name) => [name, 'text'] as const),
  ]);

/** The children that are read. Any other is ignored with all that it contains. */
const CHILDREN: Record<string, ChildKinds> = {
  gpx: defineChildren(['wpt', 'rte', 'trk'], []),
  wpt: defineChildren([], ['name', 'desc', 'cmt']),
  rte: defineChildren(['rtept'], ['name', 'desc', 'cmt']),
  rtept: defineChildren([], ['name']),
  trk: defineChildren(['trkseg', 'trkpt'], ['name']),
  trkseg: defineChildren(['trkpt'], []),
  trkpt: defineChildren([], ['time']),
};

const ROOT_NAME = /^(?:.+:)?gpx$/;
const ROOT_END_TAG = /<\/(?:[^:<>]+:)?gpx\s*>\s*$/;
const TAIL_LENGTH = 100;

/** NUL and Ctrl-Z, with which memory cards and old programs fill a file's last block. */
const PADDING = /[\u0000\u001a]/g;

/**
 * Reads GPX 1.0 or 1.1 chunk by chunk, and keeps no track point. Both methods throw an
 * `ImportError`, so what `handlers` received counts only once `finishReading` has returned.
 */
export function createGpxReader(handlers: GpxHandlers) {
  const parser = new SaxesParser();
  const builder = createContentBuilder(handlers);
  const ancestors: GpxElement[] = [];
  let current: GpxElement | undefined;
  let decodeChunk: ReturnType<typeof createXmlDecoder> | undefined;
  let resolveName: ReturnType<typeof createNameResolver> | undefined;
  /** The depth below `current`, within a text child or an ignored one. */
  let childDepth = 0;
  let textName: string | null = null;
  let text = '';
  let tail = '';
  let lastTagLine = 1;
  let isAtEnd = false;

  function appendText(part: string): void {
    if (textName) text += part;
  }

  function openRoot(tag: SaxesTagPlain): void {
    if (!ROOT_NAME.test(tag.name)) throw new ImportError({ code: 'notGpx' });
    resolveName = createNameResolver(tag);
    current = { tagName: 'gpx', attributes: tag.attributes, texts: {} };
  }

  parser.on('opentag', (tag) => {
    lastTagLine = parser.line;
    if (childDepth > 0) return void (childDepth += 1);
    if (!current || !resolveName) return openRoot(tag);
    const tagName = resolveName(tag);
    const kind = CHILDREN[current.tagName]?.get(tagName);
    if (tagName && kind === 'element') {
      ancestors.push(current);
      current = { tagName, attributes: tag.attributes, texts: {} };
    } else {
      childDepth = 1;
      if (kind === 'text') textName = tagName;
    }
  });

  parser.on('closetag', () => {
    if (!current) return;
    if (childDepth === 0) {
      builder.addElement(current);
      current = ancestors.pop();
    } else if (--childDepth === 0 && textName) {
      current.texts[textName] ||= text.trim();
      textName = null;
      text = '';
    }
  });

  parser.on('text', appendText);
  parser.on('cdata', appendText);

  parser.on('error', (error) => {
    if (isAtEnd && !ROOT_END_TAG.test(tail)) throw new ImportError({ code: 'truncated' }, error);
    // A bare "&" or an unclosed comment consumes the rest of the file, and fails only at its end.
    const line = isAtEnd ? lastTagLine : parser.line;
    throw new ImportError({ code: 'malformed', line }, error);
  });

  function parseText(decoded: string): void {
    // XML forbids white space before the declaration, but templates and editors add it.
    const xml = tail ? decoded : decoded.trimStart();
    tail = (tail + xml.slice(-TAIL_LENGTH)).slice(-TAIL_LENGTH);
    parser.write(xml);
  }

  /** Padding is allowed only after the root element. Before its end, it is damage. */
  function parsePaddedText(decoded: string): void {
    const paddingIndex = decoded.search(PADDING);
    if (paddingIndex < 0) return parseText(decoded);
    parseText(decoded.slice(0, paddingIndex));
    const isRootClosed = resolveName !== undefined && current === undefined;
    const rest = decoded.slice(paddingIndex);
    parseText(isRootClosed ? rest.replace(PADDING, '') : rest);
  }

  return {
    /** The first chunk must hold the whole XML declaration. */
    readChunk(chunk: Uint8Array): void {
      decodeChunk ??= createXmlDecoder(chunk);
      parsePaddedText(decodeChunk(chunk));
    },

    finishReading(): GpxSkippedCounts {
      if (!tail) throw new ImportError({ code: 'empty' });
      isAtEnd = true;
      parser.close();
      return builder.skipped;
    },
  };
}
