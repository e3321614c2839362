const createWindow = () => ({ isKeptOn: false, isNavigationBarHidden: false });

/** Android can destroy the activity and keep the process. `window` is then null. */
export const activity = { window: createWindow() };

export function createActivity() {
  activity.window = createWindow();
}

export function destroyActivity() {
  activity.window = null;
}

export function requireWindow() {
  if (!activity.window) throw new Error('The current activity is no longer available');
  return activity.window;
}
