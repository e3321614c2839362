/** Runs in the page. Lists what is too small, clipped, covered, out of reach or too near MOB. */
export function findLayoutFaults(limits) {
  const { targetPx, textPx, mobClearancePx, insets, mainContent, requiredContent } = limits;
  const TOLERANCE_PX = 1.5;
  const ROLES = ['button', 'radio', 'switch', 'tab', 'slider', 'link', 'checkbox'];
  const CONTROL = `input, select, button, ${ROLES.map((role) => `[role=${role}]`)}`;
  const OVERLAY = '[role=dialog], [role=alertdialog]';
  /** A longer run of characters is a test's unbreakable name, which has to wrap. */
  const WORD = /^[\p{Script=Latin}\d_.,:’]{1,26}$/u;
  const TOAST = '[data-testid=toast]';
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right', scrollOffset: 'scrollLeft' },
    { overflow: 'overflowY', start: 'top', end: 'bottom', scrollOffset: 'scrollTop' },
  ];

  const faults = new Set();
  const getName = (element) =>
    (element.ariaLabel ?? element.textContent)
      .replace(/\p{Private_Use}/gu, '')
      .trim()
      .slice(0, 40);
  const addFault = (fault, element) => faults.add(`${fault}: ${getName(element)}`);
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"], [inert], svg, option');
  const findShown = (selector) => [...document.querySelectorAll(selector)].filter(isShown);

  const mob = document.querySelector('[data-testid=mob-button]');
  const mobBox = mob.getBoundingClientRect();
  const bars = findShown('[data-testid=header], [role=tablist]');
  const topLayer = findShown(OVERLAY).at(-1) ?? document.body;
  const safeBox = {
    left: insets.left ?? 0,
    top: insets.top ?? 0,
    right: innerWidth - (insets.right ?? 0),
    bottom: innerHeight - (insets.bottom ?? 0),
  };

  const getOverlapsPx = (a, b) =>
    AXES.map(({ start, end }) => Math.min(a[end], b[end]) - Math.max(a[start], b[start]));
  const isOverlapping = (a, b) => getOverlapsPx(a, b).every((px) => px > TOLERANCE_PX);
  const getDistancePx = (a, b) => Math.hypot(...getOverlapsPx(a, b).map((px) => Math.min(0, px)));
  const isEmpty = (box) => !isOverlapping(box, box);
  const isInsideOnAxis = (inner, outer, { start, end }) =>
    inner[start] >= outer[start] - TOLERANCE_PX && inner[end] <= outer[end] + TOLERANCE_PX;
  const isInside = (inner, outer) => AXES.every((axis) => isInsideOnAxis(inner, outer, axis));

  /** Returns the part of `fullBox` that shows, and reports any part that no scrolling would show. */
  function checkClipping(element, fullBox) {
    const { left, right, top, bottom } = fullBox;
    const visibleBox = { left, right, top, bottom };
    for (const axis of AXES) {
      const { start, end } = axis;
      // Beyond a scroll container, it is the container that must not be clipped.
      let subjectBox = fullBox;
      for (
        let parent = element;
        parent !== document.documentElement;
        parent = parent.parentElement
      ) {
        const overflow = getComputedStyle(parent)[axis.overflow];
        if (overflow === 'visible') continue;
        const parentBox = parent.getBoundingClientRect();
        if (overflow === 'auto' || overflow === 'scroll') {
          const contentStartPx = parentBox[start] - parent[axis.scrollOffset];
          const minLengthPx = Math.min(targetPx, fullBox[end] - fullBox[start]);
          if (
            subjectBox[start] < contentStartPx - TOLERANCE_PX ||
            parentBox[end] - parentBox[start] < minLengthPx - TOLERANCE_PX
          ) {
            addFault('cannot be scrolled to', element);
          }
          subjectBox = parentBox;
        } else if (!isInsideOnAxis(subjectBox, parentBox, axis)) {
          addFault(subjectBox === fullBox ? 'clipped' : 'cannot be scrolled to', element);
        }
        visibleBox[start] = Math.max(visibleBox[start], parentBox[start]);
        visibleBox[end] = Math.min(visibleBox[end], parentBox[end]);
      }
    }
    return visibleBox;
  }

  /** The area that a control can occupy as its list scrolls. */
  function getScrollRange(control, visibleBox) {
    for (let parent = control.parentElement; parent; parent = parent.parentElement) {
      const canScroll = ['auto', 'scroll'].includes(getComputedStyle(parent).overflowY);
      if (!canScroll || parent.scrollHeight <= parent.clientHeight) continue;
      const { top, bottom } = parent.getBoundingClientRect();
      return { ...visibleBox, top, bottom };
    }
    return visibleBox;
  }

  const controls = findShown(CONTROL);
  const findContent = (alternatives) =>
    alternatives
      .flatMap((id) => [
        ...findShown(`[data-testid="${id}"]`),
        ...controls.filter((control) => getName(control).startsWith(id)),
      ])
      .filter((element) => topLayer.contains(element));
  const mainElements = [...mainContent, ...requiredContent].flatMap(findContent);

  /** Checks one control or word, and returns the part of its box that shows. */
  function checkBox(element, fullBox) {
    const box = checkClipping(element, fullBox);
    const mainElement = mainElements.find((main) => main.contains(element));
    if (mainElement && !isInside(fullBox, box)) {
      faults.add(`not wholly in view: ${mainElement.dataset.testid ?? getName(mainElement)}`);
    }
    if (isEmpty(box)) return box;
    if (!isInside(box, safeBox)) addFault('outside the safe area', element);
    if (!mob.contains(element) && isOverlapping(box, mobBox)) addFault('under MOB', element);
    for (const bar of bars.filter((each) => !each.contains(element))) {
      if (isOverlapping(box, bar.getBoundingClientRect())) addFault('overlaps a bar', element);
    }
    return box;
  }

  function checkControl(control) {
    const fullBox = control.getBoundingClientRect();
    const { width, height } = fullBox;
    if (Math.min(width, height) < (control === mob ? 64 : targetPx) - 0.5) {
      addFault(`target of ${Math.round(width)}×${Math.round(height)}`, control);
    }
    const box = getScrollRange(control, checkBox(control, fullBox));
    const distancePx = Math.round(getDistancePx(box, mobBox));
    const canBePressed = topLayer.contains(control) || control.closest(TOAST);
    if (control !== mob && canBePressed && !isEmpty(box) && distancePx < mobClearancePx) {
      addFault(`${distancePx} px from MOB`, control);
    }
  }

  const checkedWords = [];
  function checkText(textNode) {
    const element = textNode.parentElement;
    if (!textNode.textContent.trim() || !isShown(element)) return;
    if (parseFloat(getComputedStyle(element).fontSize) < textPx) addFault('small text', element);
    const layer = element.closest(`${OVERLAY}, ${TOAST}`);
    for (const { 0: word, index } of textNode.textContent.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const parts = [...range.getClientRects()];
      const isWrapped = parts.length > 1 && parts[1].top > parts[0].top + TOLERANCE_PX;
      if (isWrapped && WORD.test(word)) faults.add(`broken word: ${word}`);
      for (const { left, right, top, bottom, height } of parts) {
        // A line's box is taller than its letters.
        const letterBox = { left, right, top: top + height / 5, bottom: bottom - height / 5 };
        const box = checkBox(element, letterBox);
        const other = checkedWords.find(
          (each) => each.layer === layer && isOverlapping(each.box, box),
        );
        if (other) faults.add(`overlapping: ${getName(other.element)} and ${getName(element)}`);
        checkedWords.push({ element, layer, box });
      }
    }
  }

  controls.forEach(checkControl);
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) checkText(walker.currentNode);

  const pictures = mainElements.filter((element) => !element.textContent.trim());
  for (const element of [...pictures, ...findShown(TOAST)]) {
    checkBox(element, element.getBoundingClientRect());
  }
  for (const alternatives of requiredContent) {
    if (findContent(alternatives).length === 0) faults.add(`missing: ${alternatives[0]}`);
  }
  const { x, y, width, height } = mobBox;
  if (!mob.contains(document.elementFromPoint(x + width / 2, y + height / 2))) {
    faults.add('the MOB button is covered');
  }
  return [...faults];
}
