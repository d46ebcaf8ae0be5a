import type { RGB } from 'pdf-lib';
import { LIGHT_COLORS, type ColorName } from '@/ui';
import type { PdfResources } from './pdf-resources';

export function getPdfColor({ rgb }: PdfResources['pdfLib'], name: ColorName): RGB {
  const getChannel = (offset: number): number =>
    parseInt(LIGHT_COLORS[name].slice(offset, offset + 2), 16) / 255;
  return rgb(getChannel(1), getChannel(3), getChannel(5));
}
