/** `npm run screenshots -- [pattern] [--variants en,fr]`: captures the scenes in scenes/. */
import { mkdirSync, readdirSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchBrowser } from '../harness/browser';
import { type Device, type DeviceHost, openDevice } from '../harness/device';
import { startPreview } from '../harness/preview';
import { startServer } from '../harness/server';
import { OUTPUT_DIRECTORY, runScript, SetupError } from '../runtime/project';

import { captureScreen } from './capture';
import { writeContactSheets } from './contact-sheets';
import type { Scene, Scenes } from './scene';
import { VARIANTS } from './variants';

const SCENES_DIRECTORY = join(__dirname, 'scenes');
const SCREENSHOTS_DIRECTORY = join(OUTPUT_DIRECTORY, 'screenshots');
const PIXEL_RATIO = 2;

interface NamedScene {
  name: string;
  run: Scene;
}

interface Area {
  name: string;
  scenes: NamedScene[];
}

/** Returns the areas that have a scene whose `<area>-<scene>` name matches `pattern`. */
async function loadAreas(pattern: RegExp): Promise<Area[]> {
  const areas: Area[] = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const areaName = basename(fileName, '.ts');
    const module: { scenes: Scenes } = await import(join(SCENES_DIRECTORY, fileName));
    const scenes = Object.entries(module.scenes)
      .map(([sceneName, run]) => ({ name: `${areaName}-${sceneName}`, run }))
      .filter(({ name }) => pattern.test(name));
    if (scenes.length > 0) areas.push({ name: areaName, scenes });
  }
  return areas;
}

function reportFailure(label: string, failure: unknown): void {
  console.error(`FAILED ${label}:`, failure instanceof Error ? failure.message : failure);
  process.exitCode = 1;
}

/** Returns the paths of the images. A scene that fails is captured where it stopped. */
async function runScene(host: DeviceHost, variant: string, scene: NamedScene): Promise<string[]> {
  const devices: Device[] = [];
  const imagePaths: string[] = [];

  async function capture(stateName?: string): Promise<void> {
    const device = devices.at(-1);
    if (!device) return;
    const fileName = stateName ? `${scene.name}-${stateName}.png` : `${scene.name}.png`;
    const imagePath = join(SCREENSHOTS_DIRECTORY, variant, fileName);
    await captureScreen(device, imagePath);
    imagePaths.push(imagePath);
  }

  try {
    await scene.run({
      server: host.server,
      capture,
      async openDevice(options) {
        const defaults = { ...VARIANTS[variant], pixelRatio: PIXEL_RATIO };
        const device = await openDevice(host, { ...defaults, ...options });
        devices.push(device);
        return device;
      },
    });
    if (imagePaths.length === 0) await capture();
  } catch (error) {
    reportFailure(`${variant}/${scene.name}`, error);
    await capture('FAILED');
  }
  for (const device of devices) {
    await device.close().catch((error) => reportFailure(`${variant}/${scene.name}`, error));
  }
  return imagePaths;
}

/** Each variant has a database of its own, so its scenes start from the same data. */
async function runVariant(
  browser: Browser,
  previewUrl: string,
  variant: string,
  areas: Area[],
): Promise<void> {
  mkdirSync(join(SCREENSHOTS_DIRECTORY, variant), { recursive: true });
  const server = await startServer({ hasDemoPlaces: true });
  try {
    for (const area of areas) {
      const imagePaths: string[] = [];
      for (const scene of area.scenes) {
        imagePaths.push(...(await runScene({ browser, previewUrl, server }, variant, scene)));
      }
      const pathPrefix = join(SCREENSHOTS_DIRECTORY, `${area.name}-${variant}`);
      for (const sheetPath of await writeContactSheets(browser, imagePaths, pathPrefix)) {
        console.log(relative('.', sheetPath));
      }
    }
  } finally {
    await server.stop();
  }
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string', default: 'en,fr' } },
  });
  const variants = values.variants.split(',');
  if (!variants.every((variant) => variant in VARIANTS)) {
    throw new SetupError(`--variants takes a list of ${Object.keys(VARIANTS).join(', ')}.`);
  }
  const areas = await loadAreas(new RegExp(positionals.join('|')));
  if (areas.length === 0) {
    throw new SetupError(`No scene matches "${positionals.join('|')}".`);
  }

  const browser = await launchBrowser();
  const preview = await startPreview();
  await Promise.all(variants.map((variant) => runVariant(browser, preview.url, variant, areas)));
  await browser.close();
  preview.stop();
});
