/** Runs in the page. Finds the controls on screen, and the point at which each can be tapped. */
export function createControlFinder() {
  const ROLES = ['button', 'radio', 'switch', 'tab', 'slider', 'link', 'checkbox'];
  const BACKDROP = '[data-testid=sheet-backdrop]';
  const TOAST = '[data-testid=toast]';
  const CONTROL = ['button', BACKDROP, ...ROLES.map((role) => `[role=${role}]`)].join();
  const DISMISS_NAMES = ['Close', 'Cancel', 'Backdrop'];

  function getName(element) {
    if (element.matches(BACKDROP)) return 'Backdrop';
    const textWithoutIcons = element.innerText.replace(/\p{Private_Use}/gu, '');
    return (element.ariaLabel ?? textWithoutIcons).trim().split('\n')[0].replace(/\s/g, ' ');
  }

  /** The part of the app that a control belongs to, whichever state shows it. */
  function getScope(element) {
    if (element.closest('[data-testid=header], [role=tablist], [data-testid=mob-button]')) {
      return 'shell';
    }
    if (element.closest(TOAST)) return element.closest(TOAST).innerText;
    if (DISMISS_NAMES.includes(getName(element))) return 'sheet';
    const group = element.closest('[role=radiogroup], [role=dialog], [role=alertdialog]');
    return group?.ariaLabel ?? location.pathname.replace(/[0-9a-f-]{36}/, 'ID');
  }

  /** Equal for a control that recurs, and for the rows of a list. */
  function getKey(element) {
    const isListRow = element.dataset.testid && getScope(element) !== 'shell';
    const name = isListRow ? element.dataset.testid : getName(element);
    return `${getScope(element)} > ${element.role} ${name}`.replace(/\d[\d.,:]*/g, '#');
  }

  /** Scrolls `element` into view and returns a point on it, or null if another layer covers it. */
  function findTapPoint(element) {
    element.scrollIntoView({ block: 'nearest' });
    const { left, top, width, height } = element.getBoundingClientRect();
    // The backdrop is tapped over a tab, which a second tap would select.
    const y = element.matches(BACKDROP) ? top + height - 20 : top + height / 2;
    const x = left + width / 2;
    const topElement = document
      .elementsFromPoint(x, y)
      .find((hit) => element.contains(hit) || !hit.closest(TOAST));
    return element.contains(topElement) ? { x, y } : null;
  }

  const findElements = () =>
    [...document.querySelectorAll(CONTROL)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        (element.matches(BACKDROP) ||
          !element.closest('[aria-hidden=true], [aria-disabled=true], [inert]')),
    );

  return {
    /** A toast's control comes first, since the toast expires in real time. */
    listControls: () =>
      findElements()
        .filter(findTapPoint)
        .map((element) => ({
          key: getKey(element),
          name: getName(element),
          isInToast: Boolean(element.closest(TOAST)),
        }))
        .sort((a, b) => b.isInToast - a.isInToast),

    locateControl(key) {
      const element = findElements().find((each) => getKey(each) === key && findTapPoint(each));
      return element ? findTapPoint(element) : null;
    },

    /** The route and the open sheets and overlays. */
    getLayers: () => [
      location.pathname,
      ...[...document.querySelectorAll('[role=dialog], [role=alertdialog]')].map(
        (layer) => layer.ariaLabel,
      ),
    ],
  };
}
