import { PAGE_STYLES } from './pageStyles.ts';

const BUS_ICON = `
  <svg viewBox="0 0 56 32" width="56" height="32" aria-hidden="true">
    <rect width="56" height="27" rx="5" fill="#00847A"/>
    <path d="M0 22h56a5 5 0 0 1-5 5H5a5 5 0 0 1-5-5z" fill="#005F58"/>
    <path d="M4 6h48M14 17h38" stroke="#E0F5F2" stroke-width="5" stroke-dasharray="8 2"/>
    <rect x="4" y="14.5" width="7" height="10" fill="#E0F5F2"/>
    <rect x="4" y="10.5" width="16" height="2" rx="1" fill="#FFB627"/>
    <g fill="#DDE5E4" stroke="#293938" stroke-width="2.5">
      <circle cx="18" cy="27" r="3.2"/><circle cx="44" cy="27" r="3.2"/>
    </g>
  </svg>`;

/** No value is escaped here: the caller escapes anything that came from a request. */
interface Page {
  title: string;
  bodyHtml: string;
  /** Opened automatically after one second. */
  redirectUrl?: string;
}

export function renderPage({ title, bodyHtml, redirectUrl }: Page): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    ${redirectUrl ? `<meta http-equiv="refresh" content="1; url=${redirectUrl}">` : ''}
    <link rel="icon" href="data:,">
    <title>${title} | Nearside</title>
    <style>${PAGE_STYLES}</style>
  </head>
  <body>
    <header>${BUS_ICON} Nearside</header>
    <main>${bodyHtml}</main>
  </body>
</html>`;
}
