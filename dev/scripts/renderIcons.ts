import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';
import { COLORS } from '../../constants/colors';

interface IconOptions {
  markColor: string;
  dotColor: string;
  /** Android masks an adaptive icon and a splash image to a circle, so those use a smaller mark. */
  scale: number;
  background?: string;
}

const CANVAS_SIZE = 1024;
const { light, dark } = COLORS;

const ICONS: Record<string, IconOptions> = {
  icon: {
    markColor: light.onResult,
    dotColor: light.highlight,
    scale: 1,
    background: light.result,
  },
  'adaptive-icon': { markColor: light.onResult, dotColor: light.highlight, scale: 0.66 },
  'monochrome-icon': { markColor: '#000000', dotColor: '#000000', scale: 0.66 },
  'splash-light': { markColor: light.result, dotColor: light.accent, scale: 0.8 },
  'splash-dark': { markColor: dark.text, dotColor: dark.accent, scale: 0.8 },
};

/** The semicolon of an age such as 7;4, beside the tick marks of a height chart. */
function createIconSvg({ markColor, dotColor, scale, background = 'none' }: IconOptions): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" style="display:block">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale})">
      <path d="M-250-272h72 M-250-136h150 M-250 0h72 M-250 136h150 M-250 272h72" opacity="0.5"
        stroke="${markColor}" stroke-width="40" stroke-linecap="round"/>
      <circle cx="130" cy="-184" r="108" fill="${dotColor}"/>
      <path fill="${markColor}" stroke="${markColor}" stroke-width="16" stroke-linejoin="round"
        d="M232 84A101 101 0 1 0 134 177C126 218 102 248 66 272L88 304C176 266 232 186 232 84Z"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const [name, options] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin:0">${createIconSvg(options)}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !options.background });
  }
  await browser.close();
}

void renderIcons();
