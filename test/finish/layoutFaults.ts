/** Runs in the page. Lists small targets, small or clipped text, and whatever MOB would cover. */
export function layoutFaults({ targetPx, textPx }) {
  const SLACK_PX = 1.5;
  const faults = [];
  const mob = document.querySelector('[data-testid="mob-button"]');
  const mobBox = mob.getBoundingClientRect();
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).trim().slice(0, 40);
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"], [inert], svg, option');

  /** The part of a box that shows, and whether anything but scrolling hides the rest. */
  function visiblePart(element, { left, right, top, bottom }) {
    const box = { left, right, top, bottom };
    let clipped = false;
    for (const [overflow, from, to] of [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ]) {
      let scrolls = false;
      for (
        let holder = element;
        holder && holder !== document.documentElement;
        holder = holder.parentElement
      ) {
        const mode = getComputedStyle(holder)[overflow];
        if (mode === 'visible') continue;
        const edge = holder.getBoundingClientRect();
        scrolls ||= mode === 'auto' || mode === 'scroll';
        clipped ||=
          !scrolls && (box[from] < edge[from] - SLACK_PX || box[to] > edge[to] + SLACK_PX);
        box[from] = Math.max(box[from], edge[from]);
        box[to] = Math.min(box[to], edge[to]);
      }
    }
    return { box, clipped };
  }

  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK_PX &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK_PX;

  function place(element, whole) {
    const { box, clipped } = visiblePart(element, whole);
    if (clipped) faults.push(`clipped: ${nameOf(element)}`);
    if (!mob.contains(element) && overlap(box, mobBox))
      faults.push(`under MOB: ${nameOf(element)}`);
    return box;
  }

  const roles = ['button', 'radio', 'switch', 'tab', 'slider', 'link', 'checkbox'];
  const controls = document.querySelectorAll(
    `input, select, button, ${roles.map((role) => `[role=${role}]`)}`,
  );
  for (const control of [...controls].filter(isShown)) {
    const box = control.getBoundingClientRect();
    if (Math.min(box.width, box.height) < (control === mob ? 64 : targetPx) - 0.5) {
      faults.push(
        `target of ${Math.round(box.width)}×${Math.round(box.height)}: ${nameOf(control)}`,
      );
    }
    place(control, box);
  }
  if (
    !mob.contains(
      document.elementFromPoint(mobBox.x + mobBox.width / 2, mobBox.y + mobBox.height / 2),
    )
  ) {
    faults.push('the MOB button is covered');
  }

  const lines = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    if (!walker.currentNode.textContent.trim() || !isShown(element)) continue;
    if (parseFloat(getComputedStyle(element).fontSize) < textPx)
      faults.push(`small text: ${nameOf(element)}`);
    const layer = element.closest('[role=dialog], [role=alertdialog], [data-testid=toast]');
    for (const word of walker.currentNode.textContent.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(walker.currentNode, word.index);
      range.setEnd(walker.currentNode, word.index + word[0].length);
      const parts = [...range.getClientRects()];
      if (
        parts.length > 1 &&
        parts[1].top > parts[0].top + SLACK_PX &&
        /^[\w.:]{1,16}$/.test(word[0])
      )
        faults.push(`broken word: ${word[0]}`);
      for (const { left, right, top, bottom, height } of parts) {
        // A line's box is taller than its letters.
        const box = place(element, {
          left,
          right,
          top: top + height / 4,
          bottom: bottom - height / 4,
        });
        const other = lines.find((line) => line.layer === layer && overlap(line.box, box));
        if (other) faults.push(`overlapping: ${nameOf(other.element)} and ${nameOf(element)}`);
        lines.push({ element, layer, box });
      }
    }
  }
  return [...new Set(faults)];
}
