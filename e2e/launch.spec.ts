import { signIn, waitForToday } from './support/accounts';
import { expect, test } from './support/test';

/** For each library, a string that occurs only in its own modules. */
const MODULE_MARKERS = {
  router: 'No filename found',
  chart: 'dotPath:',
  camera: 'getUserMedia',
  pdf: 'break-inside',
  zip: 'invalid zip data',
  validation: 'max_code_points',
};

test('launch evaluates no chart, camera, PDF, ZIP or validation code', async ({ page }) => {
  await signIn(page, 'eightWeeks');
  await page.coverage.startJSCoverage();

  await page.reload();
  await waitForToday(page);

  const scripts = await page.coverage.stopJSCoverage();
  const { source = '', functions } = scripts.findLast((script) =>
    script.source?.includes('Log today'),
  )!;
  const calledOffsets = functions.flatMap(({ ranges: [range] }) =>
    range?.count ? range.startOffset : [],
  );
  const getModuleState = (marker: string) => {
    if (!source.includes(marker)) return 'missing';
    // Metro wraps each module as `__d(function ...)`, and calls the function to evaluate it.
    const moduleOffset = source.lastIndexOf('__d(function', source.indexOf(marker)) + '__d('.length;
    return calledOffsets.includes(moduleOffset) ? 'evaluated' : 'deferred';
  };
  expect(
    Object.fromEntries(
      Object.entries(MODULE_MARKERS).map(([name, marker]) => [name, getModuleState(marker)]),
    ),
  ).toEqual({
    router: 'evaluated',
    chart: 'deferred',
    camera: 'deferred',
    pdf: 'deferred',
    zip: 'deferred',
    validation: 'deferred',
  });
});
