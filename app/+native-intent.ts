import { isDocumentUrl } from '../src/domain/documentUrl';

/** A document is not a route: the import service reads it. Null keeps the current screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isDocumentUrl(path)) return path;
  return initial ? '/tracks' : null;
}
