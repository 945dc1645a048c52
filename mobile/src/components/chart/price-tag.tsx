import type { ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';

export const TAG_HEIGHT = 17;
export const FONT_SIZE = 11;
const LETTER_WIDTH = 7;
const NARROW_LETTERS = /[ .\-ilrt]/g;
const PADDING = 10;

/** SVG text cannot be measured, so this is an estimate, on the wide side. */
export function tagWidth(text: string): number {
  const narrow = text.match(NARROW_LETTERS)?.length ?? 0;
  return Math.ceil((text.length - narrow / 2) * LETTER_WIDTH + PADDING);
}

interface PriceTagProps {
  text: string;
  x: number;
  centreY: number;
  ground: string;
  ink: string;
}

export function PriceTag({ text, x, centreY, ground, ink }: PriceTagProps): ReactElement {
  const width = tagWidth(text);
  return (
    <G>
      <Rect
        x={x}
        y={centreY - TAG_HEIGHT / 2 + 0.5}
        width={width}
        height={TAG_HEIGHT - 1}
        rx={4}
        fill={ground}
      />
      <SvgText
        x={x + width / 2}
        y={centreY + 4}
        textAnchor="middle"
        fontSize={FONT_SIZE}
        fontWeight="500"
        fill={ink}
      >
        {text}
      </SvgText>
    </G>
  );
}
