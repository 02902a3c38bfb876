import type { Links } from '@/services/links';

export interface FakeLinks extends Links {
  openedUrls: string[];
  /** Set to false for a device with no app that can open a URL. */
  canOpen: boolean;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    openedUrls: [],
    canOpen: true,
    async openUrl(url) {
      if (!links.canOpen) throw new Error(`No app can open ${url}`);
      links.openedUrls.push(url);
    },
  };
  return links;
}
