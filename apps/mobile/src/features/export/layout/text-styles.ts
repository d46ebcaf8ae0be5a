import { TYPOGRAPHY, type ColorName } from '@/ui';
import type { FontName } from './font-set';

export interface TextStyle {
  font: FontName;
  size: number;
  lineHeight: number;
  color: ColorName;
}

function createStyle(
  variant: keyof typeof TYPOGRAPHY,
  size: number,
  lineHeight: number,
  color: ColorName = 'text',
): TextStyle {
  return { font: TYPOGRAPHY[variant].fontFamily, size, lineHeight, color };
}

export const TEXT_STYLES = {
  display: createStyle('display', 36, 39),
  title: createStyle('title', 24, 27),
  heading: createStyle('heading', 14, 17),
  figure: createStyle('display', 13, 16),
  label: createStyle('label', 10.5, 14, 'primary'),
  smallLabel: createStyle('label', 8.5, 12, 'textMuted'),
  lead: createStyle('body', 12, 17),
  italic: createStyle('italic', 12, 16, 'textMuted'),
  body: createStyle('body', 9.2, 12.2),
  strong: createStyle('strong', 9.2, 12.2),
  caption: createStyle('caption', 8, 11, 'textMuted'),
};

export type TextVariant = keyof typeof TEXT_STYLES;
