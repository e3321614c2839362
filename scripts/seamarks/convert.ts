import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { convertOsmFeature } from '../../src/domain/seamarks/fromOsm';
import { createDuplicateFilter } from './duplicateFilter';
import { createReport, type Report } from './report';
import { createFeatureSplitter } from './splitFeatures';

/** Larger than the output of one input chunk, so that converting continues during a write. */
const WRITE_BUFFER_BYTES = 1024 * 1024;

function decodeChunk(decoder: TextDecoder, chunk: Buffer): string {
  try {
    return decoder.decode(chunk, { stream: true });
  } catch {
    throw new Error('it is not UTF-8 text. For OSM PBF, run `osmium export` first');
  }
}

async function* convertChunks(bytes: AsyncIterable<Buffer>, report: Report): AsyncIterable<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const splitter = createFeatureSplitter();
  const filterDuplicate = createDuplicateFilter();
  for await (const chunk of bytes) {
    let lines = '';
    for (const osm of splitter.push(decodeChunk(decoder, chunk))) {
      const conversion = filterDuplicate(convertOsmFeature(osm));
      report.addConversion(conversion);
      if ('skipped' in conversion) continue;
      for (const feature of conversion.features) lines += `${JSON.stringify(feature)}\n`;
    }
    yield lines;
  }
  splitter.end();
}

/** Returns the report. An earlier output is replaced only by a complete one that has marks in it. */
export async function convertSeamarks(input: string, output: string): Promise<string> {
  const [source, target] = await Promise.all([stat(input), stat(output).catch(() => null)]);
  if (target && !target.isFile()) throw new Error(`${output} is not a file`);
  if (target?.ino === source.ino && target.dev === source.dev)
    throw new Error('the output would overwrite it');
  if (!existsSync(dirname(output)))
    throw new Error(`the output directory ${dirname(output)} does not exist`);

  const report = createReport();
  const temporaryPath = `${output}.${process.pid}.part`;
  try {
    await pipeline(
      createReadStream(input),
      (bytes) => convertChunks(bytes, report),
      createWriteStream(temporaryPath, { highWaterMark: WRITE_BUFFER_BYTES }),
    );
    if (report.isEmpty()) throw new Error(`it holds no sea marks\n${report.formatText()}`);
    await rename(temporaryPath, output);
    return report.formatText();
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
