import { getClip } from '../clips';
import { ClipRenderer } from '../scene/clipRenderer';
import type { Clip } from '../script/clip';
import { RENDER_SIZE } from './pageApi';

/** A pixel counts as changed when its summed RGB difference exceeds this. */
const VISIBLE_DIFFERENCE = 45;
const GARBAGE_COLLECTION_INTERVAL = 10;

let loaded: { clip: Clip; renderer: ClipRenderer } | undefined;

function getLoaded() {
  if (!loaded) throw new Error('loadClip has not been called.');
  return loaded;
}

window.hazardPage = {
  loadClip(clipId) {
    const clip = getClip(clipId);
    loaded = { clip, renderer: new ClipRenderer(clip, RENDER_SIZE.width, RENDER_SIZE.height) };
  },

  async postFrames(times) {
    const { renderer } = getLoaded();
    let upload: Promise<unknown> = Promise.resolve();
    for (const [index, time] of times.entries()) {
      const body = new Blob([renderer.renderFrame(time)]);
      await upload;
      upload = fetch('/frame', { method: 'POST', body });
      // Uncollected blobs exhaust Chromium's blob storage after about 550 MB.
      if (index % GARBAGE_COLLECTION_INTERVAL === 0) globalThis.gc?.();
    }
    await upload;
  },

  measureHazardCoverage(hazardIndex, time) {
    const { clip, renderer } = getLoaded();
    const withHazard = renderer.renderFrame(time);
    const withoutHazard = renderer.renderFrame(time, clip.hazards[hazardIndex]?.actors);
    const getDifference = (index: number) =>
      Math.abs((withHazard[index] ?? 0) - (withoutHazard[index] ?? 0));
    let changedCount = 0;
    for (let index = 0; index < withHazard.length; index += 4) {
      if (
        getDifference(index) + getDifference(index + 1) + getDifference(index + 2) >
        VISIBLE_DIFFERENCE
      )
        changedCount++;
    }
    return changedCount / (withHazard.length / 4);
  },
};
