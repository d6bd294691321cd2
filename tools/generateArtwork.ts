import { chromium } from '@playwright/test';
import { Colors } from '../src/Theme';
import { findChromium } from './findChromium';

const IMAGE_SIZE = 1024;

// Android masks the adaptive icon and the splash image to a circle, hence their smaller scale.
const IMAGES = [
    { path: 'assets/icons/icon.png', scale: 0.74, background: Colors.screen },
    { path: 'dev/browser/public/favicon.png', scale: 0.74, background: Colors.screen },
    { path: 'assets/icons/adaptive-foreground.png', scale: 0.5, background: 'none' },
    { path: 'assets/splash/splash.png', scale: 0.72, background: 'none' },
];

/** A hanok roof on four pillars, in a 100-unit square. The day pillar, second from the left, has the accent. */
function createLogoSvg(scale: number, background: string): string {
    const pillars = [18.5, 36, 53.5, 71].map(
        (x, index) =>
            `<rect x="${x}" y="42" width="10.5" height="36" rx="2.5" fill="${index === 1 ? Colors.accent : Colors.text}"/>`,
    );
    return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0; background: ${background}">
        <g transform="scale(${scale}) translate(-50 -51)" fill="${Colors.text}">
            <path d="M22 15 Q50 22 78 15 Q84 26 98 24 Q93 36 78 36.5 L22 36.5 Q7 36 2 24 Q16 26 22 15 Z"
                stroke="${Colors.text}" stroke-width="2" stroke-linejoin="round"/>
            ${pillars.join('')}
            <rect x="11" y="82.5" width="78" height="6" rx="3"/>
        </g>
    </svg>`;
}

async function generateArtwork() {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const { path, scale, background } of IMAGES) {
        await page.setContent(createLogoSvg(scale, background));
        await page.screenshot({ path, omitBackground: background === 'none' });
    }
    await browser.close();
}

void generateArtwork();
