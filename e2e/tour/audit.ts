import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** What axe-core finds serious or critical, under all its rules or only the one that is named. */
export async function axeFaults(page: Page, rule?: string): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const options = { runOnly, resultTypes: ['violations' as const], selectors: false };
    const { violations } = await window.axe.run({ ...options, preload: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, rule);
}

/** Controls that have no role or are too small, and whatever spills sideways out of its place. */
export const layoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const faults: string[] = [];
    // A strip of cards is meant to run past the window's edge.
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflow === 'auto hidden' ||
        scrollsSideways(element.parentElement));

    for (const element of front.querySelectorAll<HTMLElement>(':not(svg *)')) {
      if (!element.checkVisibility() || element.closest('[aria-hidden=true], [inert]')) continue;
      const box = element.getBoundingClientRect();
      const style = getComputedStyle(element);
      const name = element.ariaLabel ?? element.textContent.slice(0, 40);
      const fault = (what: string) => faults.push(`<${element.localName}> “${name}” ${what}`);

      const isNative = element.matches('a, button, input, textarea');
      if (isNative || element.tabIndex >= 0) {
        if (!isNative && !element.role && style.cursor === 'pointer') fault('has no role');
        if (Math.round(Math.min(box.width, box.height)) < 44) fault('is under 44 points');
      }

      const holdsText = [...element.childNodes].some((node) => node instanceof Text);
      if (!holdsText && !isNative) continue;
      const isOutside = box.left < -1 || box.right > innerWidth + 1;
      if (isOutside && !scrollsSideways(element)) fault('leaves the window');
      if (!holdsText || style.display === 'inline') continue;
      const parent = element.parentElement!.getBoundingClientRect();
      const spills = box.left < parent.left - 1 || box.right > parent.right + 1;
      const isCut = element.scrollWidth > element.clientWidth + 1 && style.textOverflow === 'clip';
      if (spills || isCut) fault('is wider than its place');
    }
    return faults;
  });

declare global {
  interface Window {
    axe: typeof axe;
  }
}
