/** Shows that the audit detects each kind of defect. */
import { expect, test } from '@playwright/test';

import { findDefects } from './support/inspectPage';

const ELLIPSIS = 'width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';
const TARGET = 'width: 60px; height: 60px; font-size: 16px';

function createDocument(body: string): string {
  return `<!doctype html><html lang="en" style="height: 100%"><title>Test</title>${body}</html>`;
}

const DEFECTIVE_BODIES = {
  'Clipped text': '<p style="height: 8px; overflow: hidden">Hello</p>',
  'Word broken': '<p style="width: 40px; overflow-wrap: anywhere">Einstellungen</p>',
  'Font size under 16': '<p style="font-size: 15px">Hello</p>',
  'Covered text': '<p>Hello</p><p style="position: fixed; inset: 0 0 90%; background: red"></p>',
  'Overlapping text': '<div>Hello</div><div style="margin-top: -12px">Goodbye</div>',
  'Touch target of 59x60': `<button style="${TARGET}; width: 59px">Go</button>`,
  'Unlabelled control': `<button style="${TARGET}"></button>`,
  'Clipped control': `<button style="${TARGET}; position: fixed; bottom: -10px">Go</button>`,
  'axe color-contrast': '<p style="color: #666; background: #fff">Hello</p>',
};

for (const [expectedDefect, body] of Object.entries(DEFECTIVE_BODIES)) {
  test(`the audit reports: ${expectedDefect}`, async ({ page }) => {
    await page.setContent(createDocument(body));
    expect(await findDefects(page)).toContainEqual(expect.stringContaining(expectedDefect));
  });
}

test('only a text that a user wrote may end in an ellipsis', async ({ page }) => {
  await page.setContent(
    createDocument(`<p style="${ELLIPSIS}">Settings</p><p style="${ELLIPSIS}">Grandmother</p>`),
  );
  const defects = await findDefects(page, { userTexts: ['Grandmother'] });
  expect(defects).toEqual(['Clipped text: "Settings"']);
});
