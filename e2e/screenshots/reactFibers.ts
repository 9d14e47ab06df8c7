import type { Page } from '@playwright/test';

interface Fiber {
  memoizedProps: Record<string, unknown> | null;
  return: Fiber | null;
}

export type ListFibers = (element: Element) => Fiber[];

/** Creates a function in the page that lists an element's fiber, then those of its ancestors. */
export function createFiberLister(page: Page) {
  return page.evaluateHandle((): ListFibers => element => {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    const fibers = [];
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      fibers.push(fiber);
    }
    return fibers;
  });
}
