import { fromByteArray } from 'base64-js';
import escapeHtml from 'escape-html';
import { LIGHT_COLORS } from '@/ui';
import { FALLBACK_FONT, isolateDirection, type FontSet } from '../layout/font-set';
import type { PagedDocument, Shape } from '../layout/shapes';

/** Each SVG omits this much of the empty bottom margin, so that rounding cannot spill it onto a blank page. */
const BOTTOM_SLACK = 16;
/** The condensed faces keep a line within its measured width if a web view prints before a font loads. */
const SYSTEM_FONTS = 'Avenir Next Condensed,sans-serif-condensed,sans-serif';

function renderShape(shape: Shape): string {
  const position = `x="${shape.x.toFixed(2)}" y="${shape.y.toFixed(2)}"`;
  switch (shape.kind) {
    case 'rectangle':
      return `<rect ${position} width="${shape.width}" height="${shape.height}" fill="${LIGHT_COLORS[shape.color]}"/>`;
    case 'image':
      return `<image ${position} width="${shape.width}" height="${shape.height}" href="data:image/jpeg;base64,${shape.image.base64}"/>`;
    case 'path': {
      const { x, y, scale, data, strokeWidth } = shape;
      const color = LIGHT_COLORS[shape.color];
      const paint = strokeWidth
        ? `fill="none" stroke="${color}" stroke-width="${strokeWidth}"`
        : `fill="${color}"`;
      return `<path transform="translate(${x} ${y}) scale(${scale})" d="${data}" ${paint}/>`;
    }
    case 'text': {
      const { font, size, color } = shape.style;
      const text = escapeHtml(isolateDirection(shape.text));
      return `<text ${position} class="${font}" font-size="${size}" fill="${LIGHT_COLORS[color]}">${text}</text>`;
    }
  }
}

/** Each page is one SVG, whose view box absorbs the different print scales of iOS and Android. */
export function renderHtml({ title, width, height, pages }: PagedDocument, fontSet: FontSet): string {
  const fontRules = Object.entries(fontSet).map(
    ([name, { bytes }]) => `
@font-face{font-family:${name};font-display:swap;src:url(data:font/ttf;base64,${fromByteArray(bytes)})}
.${name}{font-family:${name},${FALLBACK_FONT},${SYSTEM_FONTS}}`,
  );
  const sections = pages.map(
    (shapes) =>
      `<section><svg viewBox="0 0 ${width} ${height - BOTTOM_SLACK}">${shapes.map(renderShape).join('\n')}</svg></section>`,
  );
  return `<!DOCTYPE html>
<html lang="en-GB"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
@page{margin:0}
body{margin:0;-webkit-text-size-adjust:none}
section+section{break-before:page}
svg{display:block;width:100%}
text{white-space:pre;text-rendering:geometricPrecision;font-variant-ligatures:no-common-ligatures}${fontRules.join('')}
</style></head><body>${sections.join('')}</body></html>`;
}
