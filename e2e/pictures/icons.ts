import { launchChromium } from '../browser/support/chromium';

const LIME = '#C8F000';
const INK = '#1A1A1A';
const SIZE = 1024;

/** A drop with a tick cut out of it. Android crops its icons, so the mark alone is drawn smaller. */
const drawing = (ground: string, scale: number): string => `
  <body style="margin: 0">
    <svg width="${SIZE}" height="${SIZE}" viewBox="-50 -50 100 100" style="display: block; background: ${ground}">
      <mask id="tick">
        <rect x="-50" y="-50" width="100" height="100" fill="white" />
        <path d="M-10 9l7.5 7.5L11 2" fill="none" stroke="black" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" />
      </mask>
      <g transform="scale(${scale})">
        <path d="M0-34C14-17 24-5 24 9a24 24 0 0 1-48 0C-24-5-14-17 0-34z" fill="${INK}" mask="url(#tick)" />
      </g>
    </svg>
  </body>`;

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
await page.setContent(drawing(LIME, 1));
await page.screenshot({ path: 'mobile/assets/icon.png' });
await page.setContent(drawing('none', 0.68));
await page.screenshot({ path: 'mobile/assets/mark.png', omitBackground: true });
await browser.close();
