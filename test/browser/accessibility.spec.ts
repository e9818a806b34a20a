import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './app';
import { VIEWS, visitViews } from './views';

test.use({ build: '.cache/demo', contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 900_000 });

/** Runs in the page. A text input's target is the outlined box around it. */
function smallTargets() {
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
  return [...document.querySelectorAll([...roles, 'input'].join())]
    .filter((control) => {
      const { width, height } = (
        control.closest('[tabindex="-1"]:has(input)') ?? control
      ).getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 47.5;
    })
    .map((control) => `"${control.ariaLabel}" is under 48 points`);
}

test('the views cover every route', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((file) => /^[a-z].*\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\W?index|\.tsx/g, '').replace(/\W\[code\]/, '/BA')}`);
  const visited = Object.values(VIEWS).map(([link]) => link.split('?')[0]);
  expect(visited).toEqual(expect.arrayContaining(routes));
});

for (const colorScheme of ['light', 'dark']) {
  test(`in ${colorScheme}, axe finds nothing serious and every control is large enough`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    const faults = [];
    await visitViews({ app, page }, 'en', async (view) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id} ${nodes[0].html}`);
      faults.push(
        ...[...serious, ...(await page.evaluate(smallTargets))].map((fault) => `${view}: ${fault}`),
      );
    });
    expect(faults).toEqual([]);
  });
}

test('a result is announced as one phrase', async ({ app, page }) => {
  await app.open('/loan');
  await app.fill({ principal: 100_000 });
  await expect(page.getByRole('status')).toHaveText('€527.84');
});

test('a thumb slides only while the system allows motion', async ({ app, page }) => {
  const thumb = page.getByRole('radiogroup').first().locator('> div').first();
  await app.open('/vat');
  await expect(thumb).toHaveCSS('transition-duration', '0s');
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();
  await expect(thumb).toHaveCSS('transition-duration', '0.2s');
});
