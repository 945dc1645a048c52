import type { ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';

export const TAG_HEIGHT = 17;
export const FONT_SIZE = 11;
const LETTER_WIDTH = 6.6;
const PADDING = 8;

/** SVG text cannot be measured, so this allows for the widest digits. */
export function tagWidth(text: string): number {
  return Math.ceil(text.length * LETTER_WIDTH + PADDING);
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
        fontWeight="600"
        fill={ink}
      >
        {text}
      </SvgText>
    </G>
  );
}
