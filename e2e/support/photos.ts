import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from '@playwright/test';
import sharp from 'sharp';

const PHOTO_DIRECTORY = path.resolve('../shared/photos');

/** Returns the path of a labelled photo, or skips the current test when the photo directory is absent. */
export function getLabelledPhotoPath(fileName) {
  test.skip(!existsSync(PHOTO_DIRECTORY), `Needs the labelled photos in ${PHOTO_DIRECTORY}`);
  return path.join(PHOTO_DIRECTORY, 'images', fileName);
}

/** Draws blades of grass, for tests that need a photo but no particular result. */
export async function createDrawnPhoto({ width = 1200, height = 900, hue = 100 } = {}) {
  const blades = Array.from({ length: 1500 }, (_, index) => {
    const x = (index * 197) % 400;
    const y = 20 + index / 4.5;
    const lean = ((index * 31) % 40) - 20;
    const color = `hsl(${hue + ((index * 7) % 25)},55%,${22 + ((index * 13) % 30)}%)`;
    return `<path d="M${x} ${y}q0 -30 ${lean} -60q${4 - lean} 30 ${4 - lean} 60z" fill="${color}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice"><rect width="400" height="300" fill="#1d3312"/>${blades.join('')}</svg>`;
  return {
    name: 'lawn.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
  };
}
