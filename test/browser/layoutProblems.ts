/** Runs in the page. Lists undersized controls, and text that leaves its container or the window. */
export function findLayoutProblems() {
  const TOLERANCE = 0.6;
  const problems = [];
  const getVisibleElements = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());

  for (const control of getVisibleElements(
    '[role=button], [role=radio], [role=switch], a, input, textarea',
  )) {
    const minSize = control.closest('[aria-label=Keypad]') ? 56 : 44;
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < minSize - TOLERANCE)
      problems.push(`${control.ariaLabel} is ${width}×${height}, under ${minSize}`);
  }

  for (const text of getVisibleElements('div[dir=auto], h1')) {
    const { left, right, width } = text.getBoundingClientRect();
    if (width === 0) continue;
    let isClipped =
      text.scrollWidth > text.clientWidth + 2 || left < 0 || right > window.innerWidth + TOLERANCE;
    for (
      let ancestor = text.parentElement;
      ancestor && !isClipped;
      ancestor = ancestor.parentElement
    ) {
      const box = ancestor.getBoundingClientRect();
      isClipped =
        getComputedStyle(ancestor).overflowX !== 'visible' &&
        (left < box.left - TOLERANCE || right > box.right + TOLERANCE);
    }
    if (isClipped) problems.push(`"${text.textContent}" overflows horizontally`);
  }

  if (document.documentElement.scrollWidth > window.innerWidth)
    problems.push('The page scrolls horizontally');
  return problems;
}
