/** Runs in the page. Measures the topmost screen or sheet, including what is scrolled out of view. */
/* global window, document, getComputedStyle, innerHeight, requestAnimationFrame */
/* global CSSStyleSheet, DOMRect, MutationObserver, NodeFilter, Range */
(() => {
  const MIN_TARGET_SIZE = 60;
  const MIN_FONT_SIZE = 16;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR = `a[href], button, input, select, textarea, [role=button], [role=checkbox],
    [role=link], [role=radio], [role=slider], [role=switch], [role=tab]`;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right', size: 'width' },
    { overflow: 'overflowY', start: 'top', end: 'bottom', size: 'height' },
  ];

  const quoteText = (text) => JSON.stringify(text.trim().slice(0, 60));
  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function isDisplayed(element) {
    const isVisible = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    return isVisible && !element.closest('[inert]');
  }

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function findScrollContainer(element) {
    return listAncestors(element).find((ancestor) =>
      isScrollable(getComputedStyle(ancestor).overflowY),
    );
  }

  /** True if part of `rect` stays hidden at every scroll position. */
  function isClipped(rect, element) {
    return AXES.some(({ overflow, start, end, size }) => {
      let innerRect = rect;
      for (const ancestor of listAncestors(element)) {
        const mode = getComputedStyle(ancestor)[overflow];
        const bounds = ancestor.getBoundingClientRect();
        if (isScrollable(mode)) {
          if (bounds[size] + TOLERANCE < Math.min(rect[size], MIN_TARGET_SIZE)) return true;
          innerRect = bounds;
        } else if (mode !== 'visible' || !ancestor.parentElement) {
          const excess = Math.max(bounds[start] - innerRect[start], innerRect[end] - bounds[end]);
          if (excess > TOLERANCE) return true;
        }
      }
      return false;
    });
  }

  /** The boxes of a range of characters, without the font's padding above and below the glyphs. */
  function getGlyphRects(node, startOffset, endOffset) {
    const range = new Range();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + 0.2 * height, width, 0.65 * height));
  }

  function getMatchRects(node, pattern) {
    return [...node.data.matchAll(pattern)].map(({ 0: match, index }) =>
      getGlyphRects(node, index, index + match.length),
    );
  }

  function listTexts(root) {
    const texts = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (node.data.trim() === '' || !isDisplayed(element) || element.matches('textarea')) continue;
      const wordRects = getMatchRects(node, /\S+/g).flat();
      const rects = wordRects.filter((rect) => !isClipped(rect, element));
      const hasClippedWord = rects.length < wordRects.length;
      const scrollContainer = findScrollContainer(element);
      texts.push({ node, element, rects, hasClippedWord, scrollContainer });
    }
    return texts;
  }

  function hasEllipsis(element) {
    return listAncestors(element).some(
      (ancestor) => getComputedStyle(ancestor).textOverflow === 'ellipsis',
    );
  }

  function hasBrokenWord(node) {
    // The first letter is left out: after a soft hyphen, its box includes that hyphen.
    return getMatchRects(node, /(?<=\p{L})\p{L}+[.,:!?]?/gu).some(
      (rects) => rects.length > 1 && rects.at(-1).top >= rects[0].bottom,
    );
  }

  function* findTextDefects({ node, element, hasClippedWord }, userTexts) {
    const text = quoteText(node.data);
    const block = listAncestors(element).find(
      (ancestor) => getComputedStyle(ancestor).display !== 'inline',
    );
    const isUserText = userTexts.some((userText) => block.textContent.includes(userText));
    const canBeShortened = isUserText && hasEllipsis(element);
    if (hasClippedWord && !canBeShortened) yield `Clipped text: ${text}`;
    if (!isUserText && hasBrokenWord(node)) yield `Word broken without a hyphen: ${text}`;
    if (parseFloat(getComputedStyle(element).fontSize) < MIN_FONT_SIZE) {
      yield `Font size under ${MIN_FONT_SIZE}: ${text}`;
    }
  }

  /** The opaque elements in front of `element`. Null if the point is scrolled out of view. */
  function listCoveringLayers(element, x, y) {
    const stack = document.elementsFromPoint(x, y);
    const isOpaque = (layer) => getComputedStyle(layer).backgroundColor.startsWith('rgb(');
    return stack.includes(element) ? stack.slice(0, stack.indexOf(element)).filter(isOpaque) : null;
  }

  function isPaintedAt(element, x, y) {
    return listCoveringLayers(element, x, y)?.length === 0;
  }

  /** True if text that cannot scroll is behind anything but a toast or another screen. */
  function isCovered({ element, rects, scrollContainer }) {
    const isOverlay = (layer) => layer.role === 'alert' || layer.clientHeight > 0.7 * innerHeight;
    if (scrollContainer) return false;
    return rects.some(({ x, y, width, height }) => {
      const layers = listCoveringLayers(element, x + width / 2, y + height / 2) ?? [];
      return layers.length > 0 && !layers.some(isOverlay);
    });
  }

  function areOverlapping(first, second) {
    return first.rects.some((a) =>
      second.rects.some((b) => {
        const x = Math.max(a.left, b.left) + TOLERANCE;
        const y = Math.max(a.top, b.top) + TOLERANCE;
        if (x >= Math.min(a.right, b.right) || y >= Math.min(a.bottom, b.bottom)) return false;
        if (first.scrollContainer && first.scrollContainer === second.scrollContainer) return true;
        return isPaintedAt(first.element, x, y) && isPaintedAt(second.element, x, y);
      }),
    );
  }

  function* findOverlaps(texts) {
    for (const [index, first] of texts.entries()) {
      for (const second of texts.slice(index + 1)) {
        if (areOverlapping(first, second)) {
          yield `Overlapping text: ${quoteText(first.node.data)} and ${quoteText(second.node.data)}`;
        }
      }
    }
  }

  function* findControlDefects(control) {
    const label = control.ariaLabel ?? control.labels?.[0]?.textContent ?? control.textContent;
    const rect = control.getBoundingClientRect();
    if (label.trim() === '' && !control.closest('[aria-hidden=true]')) {
      yield `Unlabelled control: ${control.outerHTML.slice(0, 120)}`;
    }
    // A link inside a sentence has the size of its words.
    if (getComputedStyle(control).display === 'inline') return;
    if (Math.round(Math.min(rect.width, rect.height)) < MIN_TARGET_SIZE) {
      yield `Touch target of ${Math.round(rect.width)}x${Math.round(rect.height)}: ${quoteText(label)}`;
    }
    if (isClipped(rect, control.parentElement)) yield `Clipped control: ${quoteText(label)}`;
  }

  function findLayoutDefects(userTexts) {
    const root = [...document.querySelectorAll('body, [aria-modal=true]')].findLast(isDisplayed);
    // Hit testing skips elements that ignore the pointer, although they are painted.
    const hitTestStyles = new CSSStyleSheet();
    hitTestStyles.replaceSync('#root *, [aria-modal] * { pointer-events: auto !important }');
    document.adoptedStyleSheets.push(hitTestStyles);
    const texts = listTexts(root);
    const controls = [...root.querySelectorAll(CONTROL_SELECTOR)].filter(isDisplayed);
    const defects = [
      ...texts.flatMap((text) => [...findTextDefects(text, userTexts)]),
      ...texts.filter(isCovered).map(({ node }) => `Covered text: ${quoteText(node.data)}`),
      ...findOverlaps(texts),
      ...controls.flatMap((control) => [...findControlDefects(control)]),
    ];
    document.adoptedStyleSheets.pop();
    return defects;
  }

  /** Resolves after 3 frames without a DOM change, or after 30 on a screen that keeps changing. */
  async function waitForLayout() {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    for (let frameCount = 0; frameCount < 30 && stableFrameCount < 3; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      await new Promise(setTimeout);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }

  window.layoutProbe = { findLayoutDefects, waitForLayout };
})();
