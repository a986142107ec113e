/*
 * What functions that run in the page use of the DOM. The benchmark is compiled with the server,
 * whose types must not gain the browser's.
 */

export interface PageElement {
  parentElement: PageElement | null;
  textContent: string | null;
  clientHeight: number;
  scrollTop: number;
  click(): void;
  closest(selector: string): PageElement | null;
  querySelector(selector: string): PageElement | null;
  querySelectorAll(selector: string): ArrayLike<PageElement>;
}

export interface PageWindow {
  document: PageElement;
  localStorage: Record<string, string | undefined>;
  scheduler: { postTask(task: () => void, options: { priority: string }): Promise<void> };
  getComputedStyle(element: PageElement): { overflowY: string };
  requestAnimationFrame(callback: (time: number) => void): void;
}
