import { signIn, signUp } from './support/accounts';
import { getControl, getVisibleText, pressControl, setSlider } from './support/controls';
import { API_URL } from './support/environment';
import { expect, test } from './support/test';

test('acceptance 1: a fresh install shows "Log today" and no program after onboarding', async ({
  page,
}) => {
  await signUp(page);

  await expect(getControl(page, 'Log today')).toBeVisible();
  await expect(getVisibleText(page, /week \d of 8/)).toBeHidden();
});

test('acceptance 2: seven taps save an entry that scores 6.0, a flare day', async ({ page }) => {
  await signIn(page, 'empty');

  await pressControl(page, 'Log today');
  await setSlider(page, 'Redness', 7);
  await setSlider(page, 'Scaling', 6);
  await setSlider(page, 'Itching', 8);
  await setSlider(page, 'Skin pain', 5);
  await setSlider(page, 'Joint pain', 4);
  await pressControl(page, 'Save');

  await expect(getVisibleText(page, 'Today is logged')).toBeVisible();
  await expect(getControl(page, 'Symptom score 6.0 of 10', 'img')).toBeVisible();
  await expect(getVisibleText(page, 'Flare day')).toBeVisible();
});

test('acceptance 5: an entry saved offline is there after reopening the app', async ({
  page,
  context,
}) => {
  await signUp(page);
  await context.setOffline(true);
  await pressControl(page, 'Log today');
  await pressControl(page, 'All clear: skin');
  await setSlider(page, 'Joint pain', 5);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Today is logged')).toBeVisible();

  // A browser loads the app itself over the network, so only the API stays unreachable.
  await context.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await context.setOffline(false);
  await page.reload();

  await expect(getControl(page, 'Symptom score 1.0 of 10', 'img')).toBeVisible();
});

test('the week strip logs an earlier day', async ({ page }) => {
  await signIn(page, 'empty');

  await getControl(page, /not logged$/)
    .first()
    .click();
  await pressControl(page, 'All clear: skin');
  await setSlider(page, 'Joint pain', 10);
  await pressControl(page, 'Save');

  await expect(getControl(page, /score 2\.0$/)).toBeVisible();
  await expect(getControl(page, 'Log today')).toBeVisible();
});

for (const { direction, offset, expectedText } of [
  { direction: 'along', offset: { x: 300, y: 0 }, expectedText: '10 of 10' },
  { direction: 'across', offset: { x: 20, y: -120 }, expectedText: 'Not set' },
]) {
  test(`a drag ${direction} a slider leaves it at "${expectedText}"`, async ({ page }) => {
    await signIn(page, 'empty');
    await pressControl(page, 'Log today');
    const slider = getControl(page, 'Itching', 'slider');
    const box = (await slider.boundingBox())!;

    await page.mouse.move(box.x + 40, box.y + 20);
    await page.mouse.down();
    await page.mouse.move(box.x + 40 + offset.x, box.y + 20 + offset.y, { steps: 20 });
    await page.mouse.up();

    await expect(slider).toHaveAttribute('aria-valuetext', expectedText);
  });
}

test.describe('on a phone 320 pt wide', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  for (const path of ['/', '/calendar']) {
    test(`a day on ${path} is at least 44 pt wide`, async ({ page }) => {
      await signIn(page, 'empty');

      await page.goto(path);

      const box = await getControl(page, /not logged$/)
        .last()
        .boundingBox();
      expect(box?.width).toBeGreaterThanOrEqual(44);
    });
  }
});
