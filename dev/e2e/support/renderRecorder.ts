/** Records which DOM elements React renders, through the hook that React DevTools uses. */
import type { Locator } from '@playwright/test';
import type { Phone } from './Phone';

interface Fiber {
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: unknown;
}

declare global {
  interface Window {
    renderedElements: Set<Element>;
  }
}

function installCommitHook(): void {
  window.renderedElements = new Set();
  const hook = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
      const pendingFibers = [root.current];
      for (const fiber of pendingFibers) {
        const hasNewProps = fiber.memoizedProps !== fiber.alternate?.memoizedProps;
        if (hasNewProps && fiber.stateNode instanceof Element)
          window.renderedElements.add(fiber.stateNode);
        // React reuses the child list of a subtree that it skipped.
        if (fiber.child === fiber.alternate?.child) continue;
        for (let child = fiber.child; child; child = child.sibling) pendingFibers.push(child);
      }
    },
  };
  Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
}

/** Restarts the app with the recorder in place. */
export async function installRenderRecorder(phone: Phone): Promise<void> {
  await phone.page.addInitScript(installCommitHook);
  await phone.openApp();
}

/** Resolves once queued reads have finished and a frame has passed with no further render. */
async function waitUntilSettled(phone: Phone): Promise<void> {
  await phone.page.evaluate(async () => {
    let previousCount;
    do {
      previousCount = window.renderedElements.size;
      await window.galpi.services.context.database.read(async () => {});
      await new Promise((resolve) => setTimeout(() => requestIdleCallback(resolve), 100));
    } while (window.renderedElements.size !== previousCount);
  });
}

/** Runs `action` and sorts the elements that it made React render by whether `scope` holds them. */
export async function recordRenders(phone: Phone, scope: Locator, action: () => Promise<void>) {
  await waitUntilSettled(phone);
  await phone.page.evaluate(() => window.renderedElements.clear());
  await action();
  await waitUntilSettled(phone);
  return scope.evaluate((scopeElement) => {
    const elements = [...window.renderedElements];
    const outside = elements.filter(
      (element) => element.isConnected && !scopeElement.contains(element),
    );
    return {
      insideCount: elements.length - outside.length,
      outsideTexts: outside.map((element) => element.textContent.slice(0, 40)),
    };
  });
}
