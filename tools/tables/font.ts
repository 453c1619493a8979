// Noto Serif SC is 15 MB. The app keeps GB2312, its traditional forms, and every character that its own source shows.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { Converter } from 'opencc-js';
import subsetFont from 'subset-font';
import { globSync } from 'tinyglobby';
import { dataPackage } from './dataPackage';

const GB2312_ROWS = 87;
const GB2312_CELLS = 94;

const gb2312 = Array.from({ length: GB2312_ROWS * GB2312_CELLS }, (_, index) => [
  0xa1 + Math.floor(index / GB2312_CELLS),
  0xa1 + (index % GB2312_CELLS),
]);
const sources = globSync(['{app,packages/*}/src/**/*.{ts,tsx}', '!**/*.test.*']).map((file) =>
  readFileSync(file, 'utf8'),
);
const simplified = new TextDecoder('gbk').decode(Uint8Array.from(gb2312.flat()));
const characters = new Set(simplified + Converter({ from: 'cn', to: 'tw' })(simplified) + sources.join(''));

const noto = dataPackage('@expo-google-fonts/noto-serif-sc', '0.4.3');
const whole = readFileSync(`${noto}/400Regular/NotoSerifSC_400Regular.ttf`);
writeFileSync(
  'app/assets/fonts/serif.ttf',
  await subsetFont(whole, [...characters].join(''), { targetFormat: 'truetype' }),
);
copyFileSync(`${noto}/LICENSE_FONT`, 'app/assets/fonts/OFL.txt');
