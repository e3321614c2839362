import { requireWindow } from './activity';

let lastValue;

export const NavigationBar = {
  setStyle() {},
  setHidden(isHidden) {
    if (isHidden === lastValue) return;
    lastValue = isHidden;
    requireWindow().isNavigationBarHidden = isHidden;
  },
};
