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

/** Screenshots from the top of a screen to its foot, after which it is at the top again. */
export const screenfuls = async (page: Page): Promise<Buffer[]> => {
  const shots = [await page.screenshot()];
  while (await scrollBy(page, 0.95)) {
    shots.push(await page.screenshot());
  }
  await scrollBy(page, -2 * shots.length);
  return shots;
};
