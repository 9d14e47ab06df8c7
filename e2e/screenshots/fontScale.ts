import type { Page } from '@playwright/test';

interface FontScaleProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  memoizedProps: FontScaleProps | null;
  return: Fiber | null;
}

/** Runs in the page. Returns a function that restores the font sizes. */
function scaleFonts(fontScale: number): () => void {
  // react-native-web drops the scaling props, so they are read from the element's React ancestors.
  function getMaxFontScale(element: HTMLElement): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return maxFontSizeMultiplier ?? 1;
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
  const restoreFonts = await page.evaluateHandle(scaleFonts, fontScale);
  return () => restoreFonts.evaluate(restore => restore());
}
