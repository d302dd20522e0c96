/** Draws the app icon, the adaptive icon's layers and the splash mark into assets/. */
import { chromium } from '@playwright/test';
import { ACCENTS } from '@/constants/accents';
import { LOGO_MARK } from '@/constants/logo';
import { FILL_COLORS } from '@/constants/themes';
import { BROWSER_OPTIONS } from './browser';

const SIZE = 1024;
const [darkStop, middleStop, lightStop] = ACCENTS.indigo.gradient;

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="fill" x2="1" y2="1"><stop stop-color="${darkStop}"/><stop offset=".55" stop-color="${middleStop}"/><stop offset="1" stop-color="${lightStop}"/></linearGradient>
    <rect width="${SIZE}" height="${SIZE}" rx="${cornerRadius}" fill="url(#fill)"/>`;
}

function drawMark(scale: number): string {
  return `<path d="${LOGO_MARK.path}" transform-origin="center" transform="scale(${scale})" fill="none" stroke="${FILL_COLORS.onFill}" stroke-width="${LOGO_MARK.strokeWidth}" stroke-linecap="round"/>`;
}

const IMAGES = {
  icon: drawBackground(0) + drawMark(1),
  'icon-background': drawBackground(0),
  // Android masks an adaptive icon to its central two thirds.
  'icon-foreground': drawMark(0.66),
  splash: drawBackground(240) + drawMark(1),
};

async function writeImages(): Promise<void> {
  const browser = await chromium.launch(BROWSER_OPTIONS);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg display="block" width="${SIZE}" height="${SIZE}">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void writeImages();
