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

  function setPixels({ style }, property, value) {
    style.setProperty(property, value + 'px', 'important');
  }

  function isTruncated(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.01;
  }

  const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight), ...findTextProps(element) };
  });
  const { sheet } = document.head.appendChild(Object.assign(document.createElement('style'), { id: 'font-scale' }));

  texts.forEach((text, index) => {
    const scale = Math.min(fontScale, text.maxFontSizeMultiplier ?? fontScale);
    text.element.dataset.scaledText = index;
    text.style = sheet.cssRules[sheet.insertRule('[data-scaled-text="' + index + '"] {}')].style;
    setPixels(text, 'font-size', text.fontSize * scale);
    if (text.lineHeight) setPixels(text, 'line-height', text.lineHeight * scale);
  });

  for (const text of texts.filter(({ adjustsFontSizeToFit }) => adjustsFontSizeToFit)) {
    let fontSize = parseFloat(text.style.fontSize);
    while (fontSize > 1 && isTruncated(text.element)) setPixels(text, 'font-size', (fontSize -= 0.5));
  }
}`;

export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(`(${SCALE_TEXT_SCRIPT})(${fontScale})`);
}

export async function resetFontScale(page: Page): Promise<void> {
  await page.evaluate("document.getElementById('font-scale')?.remove()");
}
