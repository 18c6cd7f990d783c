// Playwright serializes each of these functions and runs it in the page, so none may use an import
// or another function of this module. `root` is the open dialog, or else the body.

/** Resolves when no finite animation is running and the DOM is unchanged for three frames. */
export async function waitForStableDom() {
  let previousHtml;
  while (previousHtml !== document.body.innerHTML) {
    previousHtml = document.body.innerHTML;
    for (const animation of document.getAnimations()) {
      if (animation.effect.getTiming().iterations < Infinity) animation.finish();
    }
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  }
}

/** Scrolls the innermost scroll view to page `pageIndex`. Returns whether more content follows. */
export function scrollToPage(root, pageIndex) {
  const scrollView =
    [...root.querySelectorAll('div:not([aria-hidden="true"] *)')].findLast(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === "auto",
    ) ?? document.scrollingElement;
  // Pages overlap by a line of text, plus the tab bar's height if it covers their bottom.
  const hasTabBar = root.querySelector('[role="tablist"]:not([aria-hidden="true"] *)') !== null;
  const pageHeight = scrollView.clientHeight - (hasTabBar ? 120 : 30);
  scrollView.scrollTop = pageIndex * pageHeight;
  return pageIndex * pageHeight + scrollView.clientHeight < scrollView.scrollHeight;
}

/** Returns the accessible label and the size of each rendered control. */
export function measureControls(root) {
  const roles = ["button", "tab", "radio", "checkbox", "switch", "link", "slider"];
  const selector = ["input", "textarea", ...roles.map((role) => `[role="${role}"]`)].join();
  return [...root.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      const { width, height } = element.getBoundingClientRect();
      const label = element.ariaLabel ?? element.labels?.[0]?.textContent;
      return { label, content: element.textContent, width, height };
    });
}

/** Returns the text of each rendered leading card and primary button. */
export function listEmphasizedTexts(root) {
  const listTexts = (selector) =>
    [...root.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => element.innerText.split("\n")[0]);
  return {
    // A card that is a button is one option in a list.
    leadingCards: listTexts('[data-testid="leading-card"]:not([role="button"])'),
    primaryButtons: listTexts('[data-testid="primary-button"]'),
  };
}

/** Returns the geometry and the color of each rendered text node. */
export function measureTexts(root) {
  const TOLERANCE = 1;

  function getLineRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** Whether `rect` extends past any of `ancestors`, up to the first that scrolls on that axis. */
  function isOutside(rect, ancestors) {
    const getBounds = (overflow) => {
      const index = ancestors.findIndex((each) => getComputedStyle(each)[overflow] === "auto");
      return ancestors
        .slice(0, index < 0 ? undefined : index)
        .map((each) => each.getBoundingClientRect());
    };
    const middle = rect.top + rect.height / 2;
    return (
      getBounds("overflowX").some(
        ({ left, right }) => rect.left < left - TOLERANCE || rect.right > right + TOLERANCE,
      ) || getBounds("overflowY").some(({ top, bottom }) => middle < top || middle > bottom)
    );
  }

  function isUnobscured({ left, right, top }, element) {
    return [left + TOLERANCE, right - TOLERANCE].every(
      (x) => document.elementFromPoint(x, top + TOLERANCE) === element,
    );
  }

  function measureText(node) {
    const element = node.parentElement;
    const ancestors = listAncestors(element).filter((each) => each.clientHeight > 0);
    // An absolutely positioned element may extend past its parent by design.
    const positionedIndex = ancestors.findIndex((each) =>
      ["absolute", "fixed"].includes(getComputedStyle(each).position),
    );
    const containers = positionedIndex < 0 ? ancestors : ancestors.slice(0, positionedIndex + 1);
    const lineRects = getLineRects(node);
    const tabBar = root.querySelector('[role="tablist"]:not([aria-hidden="true"] *)');

    return {
      content: node.data,
      color: getComputedStyle(element).color,
      hasEllipsis: getComputedStyle(ancestors[0]).textOverflow === "ellipsis",
      isDisabled: element.closest('[aria-disabled="true"]') !== null,
      isBelowTabBarTop:
        tabBar?.contains(element) === false &&
        ancestors[0].getBoundingClientRect().bottom > tabBar.getBoundingClientRect().top,
      visibleLines: lineRects
        .filter((rect) => isUnobscured(rect, element))
        .map((rect) => rect.toJSON()),
      words: [...node.data.matchAll(/[^\s-]+/g)].map(({ 0: word, index }) => {
        const rects = getLineRects(node, index, index + word.length);
        return {
          word,
          lineCount: new Set(rects.map(({ top }) => top)).size,
          isOverflowing: rects.some((rect) => isOutside(rect, containers)),
        };
      }),
    };
  }

  return [...root.querySelectorAll(':not([aria-hidden="true"] *, textarea)')]
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim())
    .map(measureText);
}
