/** Far more than any sea mark, and little enough to hold in memory. */
const MAX_FEATURE_MB = 16;

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;
const OPEN_LIST = 0x5b;
const CLOSE_LIST = 0x5d;
const NEWLINE = 0x0a;
const SPACE = 0x20;

function indexOrEnd(chunk: string, sign: string, from: number): number {
  const at = chunk.indexOf(sign, from);
  return at < 0 ? chunk.length : at;
}

/**
 * Cuts GeoJSON text, as it arrives, into features: those of a FeatureCollection however it is laid
 * out, or those of a sequence. It only counts brackets and leaves each feature to `JSON.parse`,
 * which is several times faster than a streaming parser.
 */
export function createFeatureSplitter() {
  let depth = 0;
  let inText = false;
  let escaped = false;
  let inCollection = false;
  let line = 1;
  let startLine = 1;
  /** The part of the current object that earlier chunks held; null between objects. */
  let begun: string | null = null;

  function parse(text: string): unknown {
    try {
      return JSON.parse(text);
    } catch (error) {
      throw new Error(`the feature on line ${startLine} is not valid JSON (${String(error)})`);
    }
  }

  function push(chunk: string): unknown[] {
    const features: unknown[] = [];
    let start = 0;
    let nextEscape = -1;
    for (let at = 0; at < chunk.length; at += 1) {
      const sign = chunk.charCodeAt(at);
      if (inText) {
        if (escaped) escaped = false;
        else if (sign === BACKSLASH) escaped = true;
        else if (sign === QUOTE) inText = false;
        else {
          if (nextEscape < at) nextEscape = indexOrEnd(chunk, '\\', at);
          at = Math.min(nextEscape, indexOrEnd(chunk, '"', at)) - 1;
        }
      } else if (sign === NEWLINE) {
        line += 1;
      } else if (depth === 0 && sign > SPACE && sign !== OPEN_OBJECT) {
        throw new Error(
          `line ${line} is not GeoJSON in UTF-8. For OSM XML or PBF, run \`osmium export\` first`,
        );
      } else if (sign === QUOTE) {
        inText = true;
      } else if (sign === OPEN_OBJECT || sign === OPEN_LIST) {
        if (depth === (inCollection ? 2 : 0)) [begun, start, startLine] = ['', at, line];
        else if (depth === 1 && sign === OPEN_LIST && begun !== null) {
          inCollection = /"features"\s*:\s*$/.test(begun + chunk.slice(start, at));
          if (inCollection) begun = null;
        }
        depth += 1;
      } else if (sign === CLOSE_OBJECT || sign === CLOSE_LIST) {
        depth -= 1;
        if (depth === 1) inCollection = false;
        if (begun !== null && depth === (inCollection ? 2 : 0)) {
          features.push(parse(begun + chunk.slice(start, at + 1)));
          begun = null;
        }
      }
    }
    if (begun !== null && (begun += chunk.slice(start)).length > MAX_FEATURE_MB * 1e6)
      throw new Error(`the object on line ${startLine} is over ${MAX_FEATURE_MB} MB`);
    return features;
  }

  return {
    push,
    end(): void {
      if (depth > 0) throw new Error(`it is cut short on line ${line}`);
    },
  };
}
