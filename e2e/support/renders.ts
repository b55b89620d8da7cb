import type { Page } from '@playwright/test';

// React tells its developer tools of every commit, in a production build too. This is text, so
// that no compiler adds helpers that the page lacks.
const RECORDER = `
  window.renders = [];
  const PERFORMED_WORK = 1;
  const elementOf = (fiber, way) =>
    !fiber || fiber.stateNode instanceof Element ? fiber?.stateNode : elementOf(fiber[way], way);
  function visit(fiber) {
    for (; fiber; fiber = fiber.sibling) {
      if (fiber.flags & PERFORMED_WORK) {
        const element = elementOf(fiber, 'child') ?? elementOf(fiber, 'return');
        const part = element?.closest('[data-testid=count-circle], [data-testid=pad], button');
        renders.push(part?.dataset.testid ?? part?.innerText.split(/\\s/)[0] ?? 'elsewhere');
      }
      if (fiber.child !== fiber.alternate?.child) visit(fiber.child);
    }
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
`;

/**
 * From the page's next load, notes where each component renders: `count-circle`, a button's first
 * word, or `elsewhere`. The returned function gives what was noted since it was last called.
 */
export async function recordRenders(page: Page): Promise<() => Promise<string[]>> {
  await page.addInitScript(RECORDER);
  return () => page.evaluate<string[]>('renders.splice(0)');
}
