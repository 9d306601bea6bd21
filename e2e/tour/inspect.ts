// These run in the page.

/** Doubles the text as a phone's setting does, within the limits that each `Text` gives. */
export function doubleText() {
  function scaleOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  }
  const sizes = [...document.querySelectorAll('[dir=auto]')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const doubled = (size) => size.replace(/[\d.]+/, (points) => points * scaleOf(element));
    return [element, { fontSize: doubled(fontSize), lineHeight: doubled(lineHeight) }];
  });
  for (const [element, style] of sizes) Object.assign(element.style, style);
}

/** The texts and controls that run off the side of the window, other than in a row that scrolls. */
export function findClipped() {
  const scrollsSideways = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], button')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > window.innerWidth + 1;
      return (
        isOutside && element.checkVisibility({ opacityProperty: true }) && !scrollsSideways(element)
      );
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** The words on buttons that break across lines. Cards with a photo, and clamped titles, may. */
export function findSplitWords() {
  const labels = [...document.querySelectorAll('button:not(:has(img)) [dir=auto]')].filter(
    (label) => getComputedStyle(label).webkitLineClamp === 'none',
  );
  const texts = labels.flatMap(({ childNodes }) => [...childNodes]);
  return texts.flatMap((text) =>
    [...(text.nodeValue ?? '').matchAll(/(?<=^|\s)\p{L}+(?=\s|$)/gu)].flatMap(
      ({ 0: word, index }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1 ? word : [];
      },
    ),
  );
}

/** The policy that the server sends would stop such a request before it could be seen. */
export function reportBlockedRequests() {
  document.addEventListener('securitypolicyviolation', ({ blockedURI }) => {
    if (blockedURI.includes('://')) throw new Error(`The page asked for ${blockedURI}`);
  });
}
