import type { Page } from '@playwright/test';

import { createFiberLister, type ListFibers } from './reactFibers';

interface ScaleOptions {
  fontScale: number;
  listFibers: ListFibers;
}

/** Runs in the page. Returns a function that restores the font sizes. */
function scaleFonts({ fontScale, listFibers }: ScaleOptions): () => void {
  // react-native-web drops the scaling props, so they are read from the element's React ancestors.
  function getMaxFontScale(element: HTMLElement): number {
    for (const { memoizedProps } of listFibers(element)) {
      const { allowFontScaling, maxFontSizeMultiplier } = memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return Number(maxFontSizeMultiplier ?? 1);
      }
    }
    return Infinity;
  }

  const elements = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea')];
  // All sizes are read before any is changed, because nested text inherits them.
  const keyframes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxFontScale(element));
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  });
  // An animation overrides a style without changing the attribute that React manages.
  const animations = elements.map((element, index) =>
    element.animate(keyframes[index]!, { fill: 'forwards' })
  );
  return () => animations.forEach(animation => animation.cancel());
}

/**
 * Enlarges the text as a phone's font size setting does, and returns a function that undoes it.
 * `useWindowDimensions().fontScale` stays 1.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  const listFibers = await createFiberLister(page);
  const restoreFonts = await page.evaluateHandle(scaleFonts, { fontScale, listFibers });
  return () => restoreFonts.evaluate(restore => restore());
}
