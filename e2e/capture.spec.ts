import sharp from 'sharp';
import { expectAccessibleScreen } from './support/accessibility';
import { chooseGalleryPhoto, getButton, getVisibleText, launchApp } from './support/app';
import { expect, test } from './support/fixtures';

function createImage(width, height, background = 'green') {
  return sharp({ create: { width, height, channels: 4, background } });
}

function chooseFile(page, buffer) {
  return chooseGalleryPhoto(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Picks `image`, returns what the app uploads for it, and goes back to Capture. */
async function getUploadedImage(page, image) {
  const pendingRequest = page.waitForRequest('**/identify');
  await chooseFile(page, await image.toBuffer());
  const body = (await pendingRequest).postDataJSON();
  await getButton(page, 'Cancel').click();
  return sharp(Buffer.from(body.image, 'base64'));
}

/** Returns 0 for top left, 1 for top right, 2 for bottom left and 3 for bottom right. */
async function findBrightestQuadrant(image) {
  const levels = await image.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  return levels.indexOf(Math.max(...levels));
}

test.beforeEach(async ({ page }) => {
  await page.route('**/identify', () => {});
  await launchApp(page);
});

test('a rotated phone photo is uploaded upright, at 1568 px', async ({ page }) => {
  const marker = {
    input: { create: { width: 2016, height: 1512, channels: 3, background: 'white' } },
    gravity: 'northwest',
  };
  await getButton(page, 'Scan').click();

  for (const [orientation, width, height, expectedQuadrant] of [
    [3, 1568, 1176, 3],
    [6, 1176, 1568, 1],
    [8, 1176, 1568, 2],
  ]) {
    const upload = await getUploadedImage(
      page,
      createImage(4032, 3024).composite([marker]).withMetadata({ orientation }).jpeg(),
    );

    expect(await upload.metadata()).toMatchObject({ width, height });
    expect(await findBrightestQuadrant(upload)).toBe(expectedQuadrant);
  }
});

test('each format named .jpg is uploaded as a JPEG of its own size, without metadata', async ({ page }) => {
  const images = {
    geotagged: createImage(640, 480)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg(),
    transparent: createImage(640, 480, 'transparent').png(),
    webp: createImage(640, 480).webp(),
    grayscale: createImage(640, 480).toColorspace('b-w').jpeg(),
    cmyk: createImage(640, 480).toColorspace('cmyk').jpeg(),
    progressive: createImage(640, 480).jpeg({ progressive: true }),
  };
  await getButton(page, 'Scan').click();

  for (const [name, image] of Object.entries(images)) {
    const upload = await getUploadedImage(page, image);

    const { format, width, height, exif, xmp } = await upload.metadata();
    expect({ format, width, height, exif, xmp }, name).toEqual({ format: 'jpeg', width: 640, height: 480 });
    expect((await upload.stats()).dominant.g, `${name} must not turn black`).toBeGreaterThan(64);
  }
});

test('a file that the browser cannot decode gets a message that names the cause', async ({ page }) => {
  await getButton(page, 'Scan').click();

  await chooseFile(page, Buffer.from('not an image'));
  await expect(page.getByRole('alert')).toContainText("That file is damaged or isn't a photo");
  await chooseFile(page, Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'));
  await expect(page.getByRole('alert')).toContainText("This browser can't open HEIC photos");
  await chooseFile(page, Buffer.alloc(0));
  await expect(page.getByRole('alert')).toContainText("That file is damaged or isn't a photo");
});

test('a denied camera offers the gallery, and the preview starts once it is allowed', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await getButton(page, 'Scan').click();
  await expect(getVisibleText(page, 'open the site settings')).toBeVisible();
  await expect(getButton(page, 'Choose from gallery')).toBeEnabled();
  await expectAccessibleScreen(page);

  await context.grantPermissions(['camera']);

  await expect(getButton(page, 'Take photo')).toBeEnabled();
});
