import type { Device, DeviceOptions } from '../harness/device';
import type { ServerUrls } from '../harness/server';

export interface SceneContext {
  /** Holds the demo data, and whatever earlier scenes of this variant changed. */
  server: ServerUrls;
  /** Opens the app in the variant's language and size. */
  openDevice(options?: DeviceOptions): Promise<Device>;
  /** Saves the screen of the last opened device as `<area>-<scene>-<stateName>.png`. */
  capture(stateName: string): Promise<void>;
}

/** Brings the app to a state. A scene that never calls `capture` is captured at its end. */
export type Scene = (context: SceneContext) => Promise<unknown>;

/** What each file in scenes/ exports as `scenes`. */
export type Scenes = Record<string, Scene>;
