const MARKDOWN_IMAGE = /!\[[^\]]*\]\(([^)]*)\)/g;
const MARKDOWN_LINK_TARGET = /\]\([^)]*\)/g;

/** Counts tokens that hold a letter or digit, so that table rules and bullets are not words. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

export function listMarkdownImages(markdown: string): string[] {
  return [...markdown.matchAll(MARKDOWN_IMAGE)].map(([, imageName = '']) => imageName);
}

/** Removes images, link targets and formatting marks. */
export function stripMarkdown(markdown: string): string {
  return markdown
    .replace(MARKDOWN_IMAGE, ' ')
    .replace(MARKDOWN_LINK_TARGET, '')
    .replace(/[*[]/g, '')
    .replace(/[#>|]|-{3,}/g, ' ');
}
