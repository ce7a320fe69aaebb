import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_COLORS } from '../domain/brand';

const { primary, action, pin, white } = BRAND_COLORS;

// Nearly's mark is a map pin whose head is a clock, centred on the origin of a 1024 square.
const PIN_PATH = 'M0 340C-90 230 -262 110 -262 -78A262 262 0 1 1 262 -78C262 110 90 230 0 340Z';

function drawHands(color: string, strokeWidth: number): string {
  return `<path d="M0 -182V-78L76 -32" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

const COLOR_MARK = `<path d="${PIN_PATH}" fill="${white}" stroke="${white}" stroke-width="24" stroke-linejoin="round"/>
  <circle cy="-78" r="178" fill="${pin}"/>${drawHands(white, 44)}`;

const SILHOUETTE_MARK = `<mask id="mark"><path d="${PIN_PATH}" fill="white"/>
  <g transform="translate(0 30) scale(1.3)">${drawHands('black', 56)}</g></mask>
  <path d="${PIN_PATH}" fill="${white}" mask="url(#mark)"/>`;

const BACKGROUND = `<linearGradient id="background" x2="0" y2="1">
  <stop stop-color="${primary}"/><stop offset="1" stop-color="${action}"/></linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>
  <g fill="${white}" fill-opacity="0.07"><circle cy="-78" r="380"/><circle cy="-78" r="500"/></g>`;

const ICONS = [
  { fileName: 'icon.png', size: 1024, background: BACKGROUND, mark: COLOR_MARK, scale: 1 },
  // Android masks all but the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, mark: COLOR_MARK, scale: 0.68 },
  { fileName: 'monochrome-icon.png', size: 1024, mark: SILHOUETTE_MARK, scale: 0.68 },
  { fileName: 'notification-icon.png', size: 96, mark: SILHOUETTE_MARK, scale: 1.35 },
];

for (const { fileName, size, background = '', mark, scale } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="-512 -512 1024 1024">${background}<g transform="scale(${scale})">${mark}</g></svg>`;
  writeFileSync(path.join(__dirname, fileName), new Resvg(svg).render().asPng());
}
