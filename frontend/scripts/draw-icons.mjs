import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';

const { roof, heart } = JSON.parse(readFileSync('src/theme/mark.json', 'utf8'));
const blue = '#0B47A8';

// Android crops a launcher icon to its middle two thirds, hence the mark's margin.
const icons = {
  'assets/icon.png': { size: 1024, margin: 10, background: blue },
  'assets/mark.png': { size: 1024, margin: 40 },
  'assets/notification.png': { size: 96, margin: -8 },
  'public/icon-192.png': { size: 192, margin: 10, background: blue },
  'public/icon-512.png': { size: 512, margin: 16, background: blue },
};

for (const [file, { size, margin, background }] of Object.entries(icons)) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${side} ${side}">
    <path d="${roof}" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="${heart}" fill="#fff"/>
  </svg>`;
  writeFileSync(file, new Resvg(svg, { background }).render().asPng());
}
