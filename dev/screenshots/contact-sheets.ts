import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

const STYLE = `
  body { margin: 0; padding: 16px; width: max-content; background: #dcd7cc; font: 20px sans-serif; }
  main { display: flex; flex-wrap: wrap; gap: 16px; max-width: ${COLUMN_COUNT * 406}px; }
  figure { margin: 0; width: 390px; }
  figcaption { margin-bottom: 6px; overflow-wrap: anywhere; }
  img { display: block; width: 100%; border-radius: 12px; }
`;

function renderFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure><figcaption>${basename(imagePath, '.png')}</figcaption><img src="${source}"></figure>`;
}

/** Lays the images out on `<pathPrefix>-1.png`, `-2.png` and so on, and returns those paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const figures = imagePaths.slice(start, start + IMAGES_PER_SHEET).map(renderFigure);
    const path = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.setContent(`<style>${STYLE}</style><main>${figures.join('')}</main>`);
    await page.locator('body').screenshot({ path });
    sheetPaths.push(path);
  }
  await page.close();
  return sheetPaths;
}
