/** The theme, text, icons and tap targets that the Android widget is built from. */
'use no memo';
import {
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { ICON_STROKE_WIDTH } from '@/constants/Layout';
import { RIBBON_PATH } from '@/constants/Ribbon';
import type { ToneColors } from '@/constants/Tones';
import { FontFamilies } from '@/constants/Type';
import type { WidgetLink } from '@/lib/domain/widgets/snapshot';

export interface WidgetTheme {
  colors: ToneColors;
  /** The chosen typeface, for the date and the owner's own words. */
  fontFamily: string;
}

/** Lucide's `pen-line` and `check`. The widget library draws SVG text, not components. */
const ICON_PATHS = {
  pen: 'M13 21h8M21.174 6.812a1 1 0 0 0-3.986-3.987L3.842 16.174a2 2 0 0 0-.5.83l-1.321 4.352a.5.5 0 0 0 .623.622l4.353-1.32a2 2 0 0 0 .83-.497z',
  check: 'M20 6 9 17l-5-5',
};

interface WidgetTextProps {
  text: string;
  style: TextWidgetStyle;
  maxLines?: number;
}

interface WidgetIconProps {
  name: keyof typeof ICON_PATHS;
  size: number;
  color: string;
}

export function buildClickProps({ url, accessibilityLabel }: WidgetLink): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

/** Sized in dp, because the layout applies the font scale only where there is room for it. */
export function WidgetText({ text, style, maxLines = 1 }: WidgetTextProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: FontFamilies.sans.medium, ...style }}
    />
  );
}

export function WidgetIcon({ name, size, color }: WidgetIconProps) {
  const path = `<path d="${ICON_PATHS[name]}" fill="none" stroke="${color}" stroke-width="${ICON_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>`;
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`}
      style={{ width: size, height: size }}
    />
  );
}

export function WidgetRibbon({ color }: { color: string }) {
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 16"><path d="${RIBBON_PATH}" fill="${color}"/></svg>`}
      style={{ width: 10, height: 16 }}
    />
  );
}
