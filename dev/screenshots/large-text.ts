import type { Page } from 'playwright-core';

/**
 * A browser has no font scale, so this imitates a phone's 200% setting. `maxFontSizeMultiplier` and
 * `adjustsFontSizeToFit` do not reach the DOM, so they are read from each element's React fiber.
 */
const ENLARGE_TEXT_SCRIPT = `{
  const FONT_SCALE = 2;

  function findTextProps(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight), ...findTextProps(element) };
  });
  const { sheet } = document.head.appendChild(Object.assign(document.createElement('style'), { id: 'large-text' }));

  texts.forEach(({ element, fontSize, lineHeight, maxFontSizeMultiplier = FONT_SCALE, adjustsFontSizeToFit }, index) => {
    const scale = Math.min(FONT_SCALE, maxFontSizeMultiplier);
    element.dataset.largeText = index;
    const { style } = sheet.cssRules[sheet.insertRule('[data-large-text="' + index + '"] {}')];
    style.setProperty('font-size', fontSize * scale + 'px', 'important');
    style.setProperty('line-height', (lineHeight || fontSize * 1.3) * scale + 'px', 'important');
    if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth)
      style.setProperty('font-size', Math.floor((fontSize * scale * element.clientWidth) / element.scrollWidth) + 'px', 'important');
  });
}`;

export async function setLargeText(page: Page, isLarge: boolean): Promise<void> {
  await page.evaluate(
    isLarge ? ENLARGE_TEXT_SCRIPT : "document.getElementById('large-text')?.remove()",
  );
}
