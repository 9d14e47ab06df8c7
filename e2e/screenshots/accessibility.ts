import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** The rules that also apply to a phone. The others concern HTML documents. */
const AXE_RULES = [
  'aria-command-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'nested-interactive',
  'role-img-alt',
];

/** Runs in the page. */
function findSmallTargets(minSize: number): string[] {
  const roles = ['button', 'tab', 'radio', 'checkbox'].map(role => `[role=${role}]`).join();
  return [...document.querySelectorAll<HTMLElement>(roles)]
    .filter(target => target.checkVisibility())
    .filter(target => Math.min(target.offsetWidth, target.offsetHeight) < minSize)
    .map(
      target =>
        `target-size: ${target.ariaLabel ?? target.innerText} is ${target.offsetWidth}x${target.offsetHeight}`
    );
}

/** Returns a line for each missing label, low contrast ratio and small touch target. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: AXE_RULES, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`)),
    ...(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE)),
  ];
}
