import type { DecodedFile, Field } from '../store/field';
import { openScratch, encodeValue } from '../store/scratch';
import { assertNotCompressed } from './compression';
import { listMessages, readValues } from './ecCodes';
import { createFieldLabel, getGridError, getNodeIndex } from './messages';
import { convertValue, identifyParameter } from './parameters';

/** Decodes a GRIB file's weather fields to disk. An error's message says what is wrong with it. */
export async function decodeGrib(path: string, signal: AbortSignal): Promise<DecodedFile> {
  await assertNotCompressed(path);
  const messages = await listMessages(path, signal);
  const skipReason = messages.map(getGridError).find(Boolean) ?? null;
  const selected = messages.flatMap((message) => {
    const parameter = identifyParameter(message);
    return parameter && !getGridError(message) ? [{ message, parameter }] : [];
  });
  if (selected.length === 0)
    throw new Error(skipReason ?? 'it holds no surface wind, temperature, pressure or waves');

  const scratch = await openScratch();
  const counts = selected.map(({ message }) => message.count);
  const batches = readValues(path, counts, signal);
  const createSizeError = () => new Error('its values do not fit its grid');
  try {
    const fields: Field[] = [];
    for (const { message, parameter } of selected) {
      const { quantity } = parameter;
      const nodes = new Int16Array(message.Ni * message.Nj);
      for (let valueIndex = 0; valueIndex < nodes.length;) {
        const { value: batch } = await batches.next();
        if (!batch || valueIndex + batch.length > nodes.length) throw createSizeError();
        for (const printed of batch)
          nodes[getNodeIndex(message, valueIndex++)] = encodeValue(
            quantity,
            convertValue(quantity, printed),
          );
      }
      fields.push(await scratch.add(createFieldLabel(message, parameter), nodes));
    }
    if (!(await batches.next()).done) throw createSizeError();
    return { fields, skipReason, close: scratch.close };
  } catch (error) {
    await Promise.all([batches.return(), scratch.close()]);
    throw error;
  }
}
