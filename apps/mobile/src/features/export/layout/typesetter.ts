import type { ColorName } from '@/ui';
import { stackBoxes, translateShapes, type Box } from './boxes';
import { getAdvance, splitRuns, type FontSet, type TextRun } from './font-set';
import { TEXT_STYLES, type TextStyle, type TextVariant } from './text-styles';
import { wrapText } from './wrap-text';

/** The distance from the middle of a line to its baseline, in em. */
const BASELINE_OFFSET = 0.36;
const ELLIPSIS = '…';

/** Returns the width in points of text that no font of the FontSet has. */
type MeasureSystemText = (text: string, style: TextStyle) => number;

/** Turns text into boxes. */
export class Typesetter {
  private readonly widthCaches: Partial<Record<TextVariant, Map<string, number>>> = {};

  constructor(
    private readonly fontSet: FontSet,
    private readonly measureSystemText: MeasureSystemText,
  ) {}

  measureText(text: string, variant: TextVariant): number {
    const widthCache = (this.widthCaches[variant] ??= new Map<string, number>());
    let width = widthCache.get(text);
    if (width === undefined) {
      const style = TEXT_STYLES[variant];
      const runs = splitRuns(this.fontSet, text, style.font);
      width = runs.reduce((sum, run) => sum + this.measureRun(run, style), 0);
      widthCache.set(text, width);
    }
    return width;
  }

  private measureRun({ text, font }: TextRun, style: TextStyle): number {
    if (!font) return this.measureSystemText(text, style);
    let advance = 0;
    for (const character of text) advance += getAdvance(this.fontSet, font, character);
    return advance * style.size;
  }

  /** `text` is not wrapped. */
  createLine(text: string, variant: TextVariant, color = TEXT_STYLES[variant].color): Box {
    const style = { ...TEXT_STYLES[variant], color };
    const y = style.lineHeight / 2 + BASELINE_OFFSET * style.size;
    return { height: style.lineHeight, shapes: text ? [{ kind: 'text', x: 0, y, text, style }] : [] };
  }

  createRightAlignedLine(text: string, width: number, variant: TextVariant, color?: ColorName): Box {
    const line = this.createLine(text, variant, color);
    return { ...line, shapes: translateShapes(line, width - this.measureText(text, variant), 0) };
  }

  /** Ends `text` with an ellipsis if it is wider than `width`. */
  createTruncatedLine(text: string, width: number, variant: TextVariant, color?: ColorName): Box {
    const lineWidth = width - this.measureText(ELLIPSIS, variant);
    const [line = '', nextLine] = wrapText(text, lineWidth, (part) => this.measureText(part, variant));
    return this.createLine(nextLine ? line + ELLIPSIS : line, variant, color);
  }

  /** A break between the returned boxes leaves at least two lines on each side. */
  createParagraph(text: string, width: number, variant: TextVariant = 'body', color?: ColorName): Box[] {
    const lines = wrapText(text, width, (part) => this.measureText(part, variant)).map((line) =>
      this.createLine(line, variant, color),
    );
    if (lines.length === 0) return [];
    if (lines.length < 4) return [stackBoxes(lines)];
    return [stackBoxes(lines.slice(0, 2)), ...lines.slice(2, -2), stackBoxes(lines.slice(-2))];
  }
}
