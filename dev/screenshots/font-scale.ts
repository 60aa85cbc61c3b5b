import type { Page } from 'playwright-core';

/**
 * A browser has no font scale, so this imitates a phone's. `maxFontSizeMultiplier` and
 * `adjustsFontSizeToFit` do not reach the DOM, so they are read from each element's React fiber.
 */
const SCALE_TEXT_SCRIPT = `(fontScale) => {
  function findTextProps(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight), ...findTextProps(element) };
  });
  const { sheet } = document.head.appendChild(Object.assign(document.createElement('style'), { id: 'font-scale' }));

  texts.forEach(({ element, fontSize, lineHeight, maxFontSizeMultiplier = fontScale, adjustsFontSizeToFit }, index) => {
    const scale = Math.min(fontScale, maxFontSizeMultiplier);
    element.dataset.scaledText = index;
    const { style } = sheet.cssRules[sheet.insertRule('[data-scaled-text="' + index + '"] {}')];
    style.setProperty('font-size', fontSize * scale + 'px', 'important');
    if (lineHeight) style.setProperty('line-height', lineHeight * scale + 'px', 'important');
    if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth)
      style.setProperty('font-size', Math.floor((fontSize * scale * element.clientWidth) / element.scrollWidth) + 'px', 'important');
  });
}`;

export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(`(${SCALE_TEXT_SCRIPT})(${fontScale})`);
}

export async function resetFontScale(page: Page): Promise<void> {
  await page.evaluate("document.getElementById('font-scale')?.remove()");
}
