import type { DecodedFile, Field } from '../store/field';
import { openScratch, toStored } from '../store/scratch';
import { listMessages, readValues } from './ecCodes';
import { gridTrouble, labelOf, nodeIndex, quantityOf, valueIn } from './messages';

/** Decodes a GRIB file's weather fields to disk. An error's message says what is wrong with it. */
export async function decodeGrib(path: string, signal: AbortSignal): Promise<DecodedFile> {
  const messages = await listMessages(path, signal);
  const leftOut = messages.map(gridTrouble).find(Boolean) ?? null;
  const wanted = messages.flatMap((message) => {
    const quantity = quantityOf(message);
    return quantity && !gridTrouble(message) ? [{ message, quantity }] : [];
  });
  if (wanted.length === 0)
    throw new Error(leftOut ?? 'it holds no surface wind, temperature, pressure or waves');

  const scratch = await openScratch();
  const counts = wanted.map(({ message }) => message.count);
  const batches = readValues(path, counts, signal);
  const misfit = () => new Error('its values do not fit its grid');
  try {
    const fields: Field[] = [];
    for (const { message, quantity } of wanted) {
      const nodes = new Int16Array(message.Ni * message.Nj);
      for (let nth = 0; nth < nodes.length;) {
        const { value: batch } = await batches.next();
        if (!batch || nth + batch.length > nodes.length) throw misfit();
        for (const printed of batch)
          nodes[nodeIndex(message, nth++)] = toStored(quantity, valueIn(quantity, printed));
      }
      fields.push(await scratch.add(labelOf(message, quantity), nodes));
    }
    if (!(await batches.next()).done) throw misfit();
    return { fields, leftOut, close: scratch.close };
  } catch (error) {
    await Promise.all([batches.return(), scratch.close()]);
    throw error;
  }
}
