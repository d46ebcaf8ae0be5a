import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { expectHeadings, getButton, getVisibleText, launchApp, scanPhoto } from './support/app';
import { LAUNCH_OPTIONS } from './support/browser';
import { test as baseTest, expect } from './support/fixtures';
import { createDrawnPhoto, getLabelledPhotoPath } from './support/photos';

const PHOTO_NAMES = { dandelion: '2dc1ce449f88.jpg', lawn: 'fc02bf0dd42c.jpg', food: '009e4700fd91.jpg' };
const RESCAN_TITLE = 'Photo may be unclear — try a rescan';

/** Chromium's fake camera shows the JPEG at `cameraFramePath`, which it reads when the camera opens. */
const test = baseTest.extend({
  cameraFramePath: [
    async ({ browserName }, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), `${browserName}-camera-`));
      const framePath = path.join(directory, 'frame.mjpeg');
      await sharp((await createDrawnPhoto()).buffer).toFile(framePath);
      await use(framePath);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ cameraFramePath }, use) =>
      use({
        ...LAUNCH_OPTIONS,
        args: [...LAUNCH_OPTIONS.args, `--use-file-for-fake-video-capture=${cameraFramePath}`],
      }),
    { scope: 'worker' },
  ],
});

function getCategoryBadge(page) {
  return getVisibleText(page, /^(Lawn grass|Weed|Other plant)$/).first();
}

test('a dandelion in front of the camera is identified, and is still there after a reload', async ({
  page,
  cameraFramePath,
}) => {
  await sharp(getLabelledPhotoPath(PHOTO_NAMES.dandelion))
    .resize(640, 480)
    .jpeg({ quality: 95 })
    .toFile(cameraFramePath);
  await launchApp(page);
  await getButton(page, 'Scan').click();

  await getButton(page, 'Take photo').click();

  await expectHeadings(page, [/dandelion$/i, 'Identify', 'Remove', 'Treat']);
  await expect(getCategoryBadge(page)).toHaveText('Weed');
  await page.goto('/');
  await getButton(page, /dandelion/i).click();
  await expectHeadings(page, ['Scan detail', /dandelion$/i]);
  await expect(getButton(page, /^Your photo/).locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('a mown lawn is Lawn grass, with its care cards', async ({ page }) => {
  const photoPath = getLabelledPhotoPath(PHOTO_NAMES.lawn);
  await launchApp(page);

  await scanPhoto(page, photoPath);

  await expect(getCategoryBadge(page)).toHaveText('Lawn grass');
  await expectHeadings(page, ['Watering', 'Fertilising', 'Mowing']);
});

test('a blurred photo asks for a rescan and says why', async ({ page }) => {
  const buffer = await sharp(getLabelledPhotoPath(PHOTO_NAMES.dandelion)).blur(12).jpeg().toBuffer();
  await launchApp(page);

  await scanPhoto(page, { name: 'blurred.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByRole('group', { name: RESCAN_TITLE })).toContainText('It looks blurred');
});

test('a photo with no plant is Other plant at Low, and asks for a rescan', async ({ page }) => {
  const photoPath = getLabelledPhotoPath(PHOTO_NAMES.food);
  await launchApp(page);

  await scanPhoto(page, photoPath);

  await expect(getCategoryBadge(page)).toHaveText('Other plant');
  await expect(getVisibleText(page, 'Low confidence')).toBeVisible();
  await expect(page.getByRole('group', { name: RESCAN_TITLE })).toContainText('could not find a plant');
});

test('a drawn photo goes through the real model, and Result shows its answer', async ({ page }) => {
  await launchApp(page);
  const pendingResponse = page.waitForResponse('**/identify');

  await scanPhoto(page, await createDrawnPhoto());

  const { commonName, confidence } = await (await pendingResponse).json();
  await expectHeadings(page, [commonName]);
  await expect(getVisibleText(page, new RegExp(`^${confidence} confidence$`, 'i'))).toBeVisible();
});
