import type { TextSharePort } from '../../src/ports/textShare';

/** Records each text that was copied or shared. */
export function createMemoryTextShare() {
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  const port: TextSharePort = {
    copyText: async (text) => void copiedTexts.push(text),
    shareText: async (text) => void sharedTexts.push(text),
  };
  return { ...port, copiedTexts, sharedTexts };
}
