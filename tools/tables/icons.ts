// The mark: four pillars of stem and branch, the day master in gold, inside the ring of the 24 solar terms.
import { chromium } from '@playwright/test';
import { LIGHT_PALETTE } from '../../app/src/constants/theme/palettes';
import { findBrowser } from '../run/browser';

const GOLD = '#F2C063';
const DAY_MASTER = 2;

const terms = Array.from(
  { length: 24 },
  (_, term) => `<circle cy="-38" r="${term % 6 === 0 ? 2.2 : 1.1}" transform="rotate(${term * 15})"/>`,
);
const signs = Array.from({ length: 8 }, (_, sign) => {
  const fill = sign === DAY_MASTER ? GOLD : 'white';
  return `<rect x="${(sign % 4) * 12 - 22}" y="${sign < 4 ? -20 : 2}" width="8" height="18" rx="4" fill="${fill}"/>`;
});

const PICTURES = [
  {
    file: 'icon',
    pixels: 1024,
    span: 100,
    ground: `linear-gradient(135deg, ${LIGHT_PALETTE.heroFrom}, ${LIGHT_PALETTE.heroTo})`,
  },
  // Android masks the outer third of an adaptive icon and of a splash image.
  { file: 'mark', pixels: 1024, span: 140, ground: 'none' },
];

const browser = await chromium.launch({ executablePath: findBrowser() });
for (const { file, pixels, span, ground } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  const viewBox = [-span / 2, -span / 2, span, span].join(' ');
  await page.setContent(
    `<svg viewBox="${viewBox}" fill="white" style="position:fixed;inset:0;background:${ground}">${[...terms, ...signs].join('')}</svg>`,
  );
  await page.screenshot({ path: `app/assets/${file}.png`, omitBackground: true });
}
await browser.close();
