import { requireWindow } from './activity';

export const awakeTags = new Set();

export async function activateKeepAwakeAsync(tag) {
  const window = requireWindow();
  if (awakeTags.size === 0) window.isKeptOn = true;
  awakeTags.add(tag);
}

export async function deactivateKeepAwake(tag) {
  const window = requireWindow();
  if (awakeTags.delete(tag) && awakeTags.size === 0) window.isKeptOn = false;
}

export const useKeepAwake = () => {};
