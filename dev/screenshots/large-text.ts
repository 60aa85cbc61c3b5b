import type { Page } from 'playwright-core';

/**
 * A browser has no font scale, so this imitates a phone's 200% setting. Text of 12 px or less grows
 * by 40%, about the `maxFontSizeMultiplier` that the app gives it.
 */
const ENLARGE_TEXT_SCRIPT = `{
  const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [parseFloat(fontSize), parseFloat(lineHeight)];
  });
  const rules = sizes.map(([fontSize, lineHeight], index) => {
    const scale = fontSize <= 12 ? 1.4 : 2;
    elements[index].dataset.largeText = index;
    return '[data-large-text="' + index + '"] { font-size: ' + fontSize * scale + 'px !important; line-height: ' + (lineHeight || fontSize * 1.3) * scale + 'px !important }';
  });
  document.head.append(Object.assign(document.createElement('style'), { id: 'large-text', textContent: rules.join('') }));
}`;

export async function setLargeText(page: Page, isLarge: boolean): Promise<void> {
  await page.evaluate(
    isLarge ? ENLARGE_TEXT_SCRIPT : "document.getElementById('large-text')?.remove()",
  );
}
