import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** A `name` without a count, such as "Chats", also matches "Chats, 2". */
export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}(, \\d+)?$`) });
}

export function selectTab(page: Page, name: string) {
  return getTab(page, name).click();
}

/** Without `title`, matches whichever sheet is open. */
export function getSheet(page: Page, title?: string | RegExp) {
  return page.getByRole('dialog', { name: title });
}

/** Presses a button that closes the open sheet, and waits for the sheet to unmount. */
export async function submitSheet(page: Page, buttonName: string) {
  await pressButton(getSheet(page), buttonName);
  await expect(getSheet(page)).toBeHidden();
}

/** Chooses the first match in the open city picker. */
export async function chooseCity(page: Page, cityName: string) {
  await getTextbox(page, 'Search for a city').fill(cityName);
  await getButton(getSheet(page), new RegExp(`^${cityName}`))
    .first()
    .click();
  await expect(getSheet(page)).toBeHidden();
}

/** Scrolls a virtualized list until it renders `item`. */
export async function scrollToItem(item: Locator) {
  const { mouse } = item.page();
  async function scrollOneStep() {
    if (await item.isVisible()) return true;
    await mouse.move(160, 450);
    await mouse.wheel(0, 300);
    return false;
  }
  await expect.poll(scrollOneStep, { intervals: [200] }).toBe(true);
  await item.scrollIntoViewIfNeeded();
}
