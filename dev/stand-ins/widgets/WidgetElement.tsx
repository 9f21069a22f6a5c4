/** Draws the Android widget's own JSX in the browser, imitating LinearLayout with flexbox. */
import { Children, type CSSProperties, type ReactElement, type ReactNode } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type SvgWidgetProps,
  type TextWidgetProps,
  type TextWidgetStyle,
} from 'react-native-android-widget';

interface WidgetElementProps {
  element: ReactElement;
  onOpenUrl: (url: string) => void;
}

/** About the height that a TextView's font padding gives the bundled fonts. */
const LINE_HEIGHT = 1.35;

function toCss(style: FlexWidgetStyle & TextWidgetStyle = {}): CSSProperties {
  const { width, height, flex, paddingHorizontal = 0, adjustsFontSizeToFit, ...rest } = style;
  return {
    boxSizing: 'border-box',
    flex: `${flex ?? 0} 0 auto`,
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    maxWidth: '100%',
    paddingLeft: paddingHorizontal,
    paddingRight: paddingHorizontal,
    borderTopStyle: style.borderTopWidth ? 'solid' : 'none',
    overflow: 'hidden',
    ...rest,
  };
}

function TextElement({ text, style, maxLines }: TextWidgetProps) {
  const clamp: CSSProperties =
    maxLines === 1
      ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: maxLines };
  return <div style={{ ...toCss(style), ...clamp, lineHeight: LINE_HEIGHT }}>{text}</div>;
}

function SvgElement({ svg, style }: SvgWidgetProps) {
  return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} style={toCss(style)} />;
}

function FlexElement({
  onOpenUrl,
  ...props
}: FlexWidgetProps & Pick<WidgetElementProps, 'onOpenUrl'>) {
  const url = props.clickActionData?.uri;
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        alignItems: 'flex-start',
        position: url ? 'relative' : 'static',
        ...toCss(props.style),
      }}
    >
      {typeof url === 'string' && (
        // As on Android, a tap target is an overlay, and an inner one lies above an outer one.
        <a
          href={url}
          aria-label={props.accessibilityLabel}
          style={{ position: 'absolute', inset: 0 }}
          onClick={(event) => {
            event.preventDefault();
            onOpenUrl(url);
          }}
        />
      )}
      {Children.toArray(props.children as ReactNode).map((child, index) => (
        <WidgetElement key={index} element={child as ReactElement} onOpenUrl={onOpenUrl} />
      ))}
    </div>
  );
}

export function WidgetElement({ element: { type, props }, onOpenUrl }: WidgetElementProps) {
  if (type === TextWidget) return <TextElement {...(props as TextWidgetProps)} />;
  if (type === SvgWidget) return <SvgElement {...(props as SvgWidgetProps)} />;
  if (type === FlexWidget)
    return <FlexElement {...(props as FlexWidgetProps)} onOpenUrl={onOpenUrl} />;
  const renderComponent = type as (props: unknown) => ReactElement;
  return <WidgetElement element={renderComponent(props)} onOpenUrl={onOpenUrl} />;
}
