import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';
import { chromium, type Browser } from 'playwright-core';

/** Selects Mesa's llvmpipe through ANGLE, which needs neither a GPU nor a display. */
const CHROMIUM_FLAGS = [
  '--use-gl=angle',
  '--use-angle=gl-egl',
  '--enable-gpu',
  '--ignore-gpu-blocklist',
  '--disable-gpu-compositing',
  '--disable-gpu-watchdog',
  '--disable-accelerated-2d-canvas',
  '--js-flags=--expose-gc',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
];

type FrameHandler = (pixels: Buffer) => Promise<void> | void;

export interface ClipCapture {
  /** Calls `onFrame` with bottom-up RGBA pixels for each of `times`, in order. */
  captureFrames(times: number[], onFrame: FrameHandler): Promise<void>;
  measureHazardCoverage(hazardIndex: number, time: number): Promise<number>;
}

function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    args: CHROMIUM_FLAGS,
    env: {
      LP_NUM_THREADS: '2',
      ...process.env,
      EGL_PLATFORM: 'surfaceless',
      LIBGL_ALWAYS_SOFTWARE: '1',
    },
  });
}

function bundlePage(): string {
  const entryPoints = [fileURLToPath(new URL('page.ts', import.meta.url))];
  return buildSync({ entryPoints, bundle: true, write: false })
    .outputFiles.map((file) => file.text)
    .join('');
}

/** Loads a clip in a new headless Chromium, runs `useCapture`, and shuts the browser down. */
export async function withClipCapture<Result>(
  clipId: string,
  useCapture: (capture: ClipCapture) => Promise<Result>,
): Promise<Result> {
  let handleFrame: FrameHandler | undefined;
  const server = createServer((request, response) => {
    if (request.method !== 'POST') {
      response.setHeader('content-type', 'text/html').end('<!doctype html>');
      return;
    }
    buffer(request)
      .then(handleFrame)
      .then(() => response.end())
      .catch((error: unknown) => {
        console.error(error);
        response.destroy();
      });
  });
  const content = bundlePage();
  const browser = await launchChromium();
  try {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const page = await browser.newPage();
    page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
    await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
    await page.addScriptTag({ content });
    await page.evaluate((id) => window.hazardPage.loadClip(id), clipId);
    return await useCapture({
      captureFrames(times, onFrame) {
        handleFrame = onFrame;
        return page.evaluate((frameTimes) => window.hazardPage.postFrames(frameTimes), times);
      },
      measureHazardCoverage: (hazardIndex, time) =>
        page.evaluate(
          (query) => window.hazardPage.measureHazardCoverage(query.hazardIndex, query.time),
          { hazardIndex, time },
        ),
    });
  } finally {
    await browser.close();
    server.close();
  }
}
