import { expect, type Locator, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

export function getControl(
  scope: Page | Locator,
  name: string | RegExp,
  role: Role = 'button',
): Locator {
  return scope.getByRole(role, { name, exact: true });
}

/** Finds text on the focused screen. The screens under it stay in the document, hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressControl(
  scope: Page | Locator,
  name: string | RegExp,
  role?: Role,
): Promise<void> {
  await getControl(scope, name, role).click();
}

export async function enterText(scope: Page | Locator, label: string, text: string): Promise<void> {
  await scope.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Sets a slider with one tap on its track. */
export async function setSlider(page: Page, label: string, value: number): Promise<void> {
  const thumbRadius = 14;
  const slider = getControl(page, label, 'slider');
  const min = Number(await slider.getAttribute('aria-valuemin'));
  const max = Number(await slider.getAttribute('aria-valuemax'));
  const { width, height } = (await slider.boundingBox())!;
  const x = thumbRadius + ((value - min) / (max - min)) * (width - 2 * thumbRadius);
  await slider.click({ position: { x, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuetext', `${value} of ${max}`);
}

/** Opens the date or time field `label` and picks `value`, as `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await pressControl(page, new RegExp(`^${label},`));
  await enterText(page, 'Picker', value);
  await getControl(page, 'Done').last().click();
}
