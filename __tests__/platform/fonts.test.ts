import { create } from 'fontkit';
import { readFileSync } from 'node:fs';
import { fonts } from '../../src/config/theme';

test.each(Object.values(fonts))(
  '%s is both the file name and the PostScript name',
  fontFamily => {
    const font = create(readFileSync(`assets/fonts/${fontFamily}.ttf`));

    expect(font.postscriptName).toBe(fontFamily);
  },
);
