import * as icons from '@mdi/js';
import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';

const ICON_PATHS: Record<string, unknown> = icons;
const FONT_FILES = ['400Regular', '600SemiBold', '700Bold'].map((weight) =>
  require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
);

export function fillIconPaths(svg: string): string {
  return svg.replace(/data-icon=["']([^"']*)["']/g, (_attribute, iconName: string) => {
    const pathData = ICON_PATHS[iconName];
    if (typeof pathData !== 'string') throw new Error(`@mdi/js has no icon "${iconName}"`);
    return `d="${pathData}"`;
  });
}

/** Returns a PNG whose longer side is `sizePx`. System fonts are ignored, for identical output. */
export async function rasteriseSvg(svg: string, sizePx: number): Promise<Buffer> {
  const completeSvg = fillIconPaths(svg);
  const { width, height } = await sharp(Buffer.from(completeSvg)).metadata();
  const image = await renderAsync(completeSvg, {
    fitTo: { mode: width >= height ? 'width' : 'height', value: sizePx },
    font: { loadSystemFonts: false, fontFiles: FONT_FILES, defaultFontFamily: 'Inter' },
  });
  return image.asPng();
}
