/** Frames are rendered at this size and scaled down, which anti-aliases them. */
export const RENDER_SIZE = { width: 1280, height: 720 };

/** The functions that the page exposes to Node as `window.hazardPage`. */
export interface PageApi {
  loadClip(clipId: string): void;
  /** Renders each time and posts its pixels to `/frame`, in order. */
  postFrames(times: number[]): Promise<void>;
  /** The fraction of the frame's pixels that a hazard's actors visibly change at `time`. */
  measureHazardCoverage(hazardIndex: number, time: number): number;
}

declare global {
  interface Window {
    hazardPage: PageApi;
  }
}
