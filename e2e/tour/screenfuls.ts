import type {Page} from '@playwright/test';

/** Scrolls the screen or dialog on top. Says whether anything moved. */
const scrollBy = (page: Page, screenfuls: number) =>
  page.evaluate(async share => {
    const top =
      document.querySelector('[role=dialog]') ??
      document.querySelector('.screen:not(.covered)')!;
    const moved = [...top.querySelectorAll('div')]
      .filter(box => getComputedStyle(box).overflowY === 'auto')
      .filter(box => {
        const before = box.scrollTop;
        box.scrollTop += share * box.clientHeight;
        return box.scrollTop !== before;
      });
    await new Promise(requestAnimationFrame);
    return moved.length > 0;
  }, screenfuls);

/** Looks at a screen from its top to its foot, and leaves it at the top again. */
export const screenfuls = async <Seen>(
  page: Page,
  look: () => Promise<Seen>,
): Promise<Seen[]> => {
  const seen = [await look()];
  while (await scrollBy(page, 0.95)) {
    seen.push(await look());
  }
  await scrollBy(page, -2 * seen.length);
  return seen;
};
