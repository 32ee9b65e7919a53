import fs from 'node:fs/promises';
import path from 'node:path';

/** Runs in the page; resolves with a PNG in Base64. */
async function drawSideBySide(images) {
  const gap = 16;
  const canvas = document.createElement('canvas');
  canvas.width = images.reduce((sum, {width}) => sum + width + gap, gap);
  canvas.height = Math.max(...images.map(({height}) => height)) + 2 * gap;
  const context = canvas.getContext('2d');
  context.fillStyle = 'gray';
  context.fillRect(0, 0, canvas.width, canvas.height);

  let left = gap;
  for (const {base64, width, height} of images) {
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    const bitmap = await createImageBitmap(new Blob([bytes]));
    context.drawImage(bitmap, left, gap, width, height);
    left += width + gap;
  }
  return canvas.toDataURL().split(',')[1];
}

/** Saves `screenshots`, each `{png, size}`, side by side in one PNG file. */
export async function writeContactSheet(page, screenshots, outputPath) {
  const images = screenshots.map(({png, size}) => ({
    ...size,
    base64: png.toString('base64'),
  }));
  const base64 = await page.evaluate(drawSideBySide, images);
  await fs.mkdir(path.dirname(outputPath), {recursive: true});
  await fs.writeFile(outputPath, base64, 'base64');
}
