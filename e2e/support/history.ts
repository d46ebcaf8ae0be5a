import { expect } from '@playwright/test';
import { getButton, scanPhoto, selectAiClient } from './app';
import { createDrawnPhoto } from './photos';

export async function addNote(page, note) {
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note', exact: true }).fill(note);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Edit note')).toBeVisible();
}

/** `aiClient` is an option of the developer panel. Ends on Home. */
export async function saveFakeScan(page, aiClient, note = '') {
  await selectAiClient(page, aiClient);
  await scanPhoto(page, await createDrawnPhoto());
  if (note) await addNote(page, note);
  await getButton(page, 'Back').click();
}

/** Holds a finger on a row of History until selection starts. */
export async function longPressScan(page, name) {
  const row = page.getByRole('button', { name }).first();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
