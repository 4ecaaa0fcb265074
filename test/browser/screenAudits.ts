import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'button, a, input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab], [role=switch]';

/** Runs axe's default rules, which include its best practices. */
export async function listAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

/** Lists the text and controls that cross a side of the window, except in a horizontal scroller. */
export function listHorizontalOverflows(page) {
  return page.locator(`[dir], ${TARGET_SELECTOR}`).evaluateAll((elements) =>
    elements
      .filter((element) => {
        for (let parent = element.parentElement; parent; parent = parent.parentElement)
          if (getComputedStyle(parent).overflowX === 'auto') return false;
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

export function listSmallTargets(page) {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements.flatMap((element) => {
          // The whole row that holds a switch's label toggles it.
          const target = element.matches('input[role=switch]')
            ? element.closest('div[tabindex]:has(> [dir])')
            : element;
          const { offsetWidth, offsetHeight } = target;
          if (Math.min(offsetWidth, offsetHeight) >= minSize) return [];
          return `${element.ariaLabel ?? element.textContent}: ${offsetWidth}x${offsetHeight}`;
        }),
      MIN_TARGET_SIZE,
    );
}
