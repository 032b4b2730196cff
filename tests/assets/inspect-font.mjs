// Runs as a child process, because fontkit is an ES module that Jest's CommonJS runtime cannot load.
// Reads `{ fontPath, shapedTexts }` from standard input and prints the font's metrics, in em.
import { json } from 'node:stream/consumers';

import { openSync } from 'fontkit';

const { fontPath, shapedTexts } = await json(process.stdin);
const font = openSync(fontPath);
const { unitsPerEm } = font;

console.log(
  JSON.stringify({
    codePoints: font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint)),
    ascent: font.ascent / unitsPerEm,
    descent: font.descent / unitsPerEm,
    inkBounds: shapedTexts.map((text) => {
      const { minY, maxY } = font.layout(text).bbox;
      return { text, bottom: minY / unitsPerEm, top: maxY / unitsPerEm };
    }),
  }),
);
