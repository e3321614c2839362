import { createMemoryDocuments } from '../headless/documents';

function pickFile(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    input.click();
  });
}

/** The browser's file dialog stands in for the picker, and dropping a file for "Open with". */
export function createBrowserDocuments() {
  const documents = createMemoryDocuments(pickFile);
  addEventListener('dragover', (event) => event.preventDefault());
  addEventListener('drop', (event) => {
    const file = event.dataTransfer?.files[0];
    // The simulator's panel has a file field of its own.
    if (!file || event.target instanceof HTMLInputElement) return;
    event.preventDefault();
    documents.sendDocument(file.name, file);
  });
  return documents;
}
