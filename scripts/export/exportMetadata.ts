import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

export interface PlatformExport {
  platform: string;
  bundlePath: string;
  assets: { path: string; extension: string }[];
}

/** Lists the files that `npm run export` wrote for each platform. */
export function readPlatformExports(): PlatformExport[] {
  const metadataJson = readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataJson) as ExportMetadata;
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bundlePath: path.join(EXPORT_DIRECTORY, bundle),
    assets: assets.map((asset) => ({
      path: path.join(EXPORT_DIRECTORY, asset.path),
      extension: asset.ext,
    })),
  }));
}
