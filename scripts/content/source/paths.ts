/** Locations of the content, relative to the project directory. */
export const CONTENT_PATHS = {
  settings: 'content/settings.json',
  theory: 'content/theory',
  cases: 'content/cases',
  caseMocks: 'content/case-mocks.yaml',
  study: 'content/study',
  guides: 'content/guides',
  checklist: 'content/checklist.yaml',
  signs: 'content/signs.yaml',
  clips: 'content/hazard/clips.json',
  videos: 'content/explainers/videos.json',
  images: 'content/images',
  licensedBanks: 'content/licensed/banks.json',
  licensedImages: 'content/licensed/images',
} as const;
