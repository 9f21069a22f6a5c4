/**
 * The iOS widget. Babel turns a `'widget'` function into a string that the extension evaluates with
 * @expo/ui as its globals, so it can use nothing else from outside its own body.
 */
import {
  Circle,
  HStack,
  Image,
  Link,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  opacity,
  padding,
  privacySensitive,
  widgetURL,
  type ModifierConfig,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ToneColors } from '@/constants/Tones';
import type {
  WidgetCell,
  WidgetNotice,
  WidgetPage,
  WidgetTask,
} from '@/lib/domain/widgets/snapshot';

interface IosTheme {
  colors: ToneColors;
  isSerif: boolean;
}

/** WidgetKit renders its placeholder with no props. */
export type IosWidgetProps =
  | { theme: IosTheme; page: WidgetPage }
  | { theme: IosTheme; notice: WidgetNotice }
  | { theme?: undefined };

export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  if (!props.theme) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = props.theme.colors;
  const design = props.theme.isSerif ? 'serif' : 'default';
  const isLarge = environment.widgetFamily === 'systemLarge';
  const isMedium = environment.widgetFamily === 'systemMedium';
  // A tinted home screen paints every opaque pixel in one colour, so fills must let text show.
  const isTinted = environment.widgetRenderingMode === 'accented';
  const fullWidth = frame({ maxWidth: Infinity });
  const leadingFullWidth = frame({ maxWidth: Infinity, alignment: 'leading' });
  const labelFont = font({ textStyle: 'caption2', weight: 'medium' });
  const entryFont = font({ textStyle: 'footnote', design });
  const cellFont = font({ size: 9, weight: 'medium' });

  function renderText(text: string, color: string, modifiers: ModifierConfig[]) {
    return <Text modifiers={modifiers.concat(foregroundStyle(color), lineLimit(1))}>{text}</Text>;
  }

  function renderRule() {
    const fill = foregroundStyle(colors.rule);
    return <Rectangle modifiers={[fill, frame({ height: 1 }), opacity(isTinted ? 0.2 : 1)]} />;
  }

  function renderRibbon() {
    return (
      <Image
        systemName="bookmark.fill"
        size={13}
        color={colors.accent}
        modifiers={[accessibilityHidden()]}
      />
    );
  }

  function renderHeader(page: WidgetPage) {
    const dateModifiers = [font({ size: isLarge ? 20 : 17, design }), minimumScaleFactor(0.7)];
    return (
      <HStack spacing={0}>
        <HStack spacing={6} modifiers={[leadingFullWidth]}>
          {renderRibbon()}
          {renderText(isLarge ? page.dateLabel : page.shortDateLabel, colors.ink, dateModifiers)}
          {isLarge && renderText(page.weekdayLabel, colors.faded, [labelFont])}
        </HStack>
        <Link
          destination={page.composeLink.url}
          modifiers={[accessibilityLabel(page.composeLink.accessibilityLabel)]}
        >
          <HStack modifiers={[frame({ width: 44, height: 44, alignment: 'trailing' })]}>
            <Image systemName="pencil.line" size={16} color={colors.ink} />
          </HStack>
        </Link>
      </HStack>
    );
  }

  function renderTask(task: WidgetTask, index: number, hiddenCount: number) {
    const titleModifiers = [entryFont, privacySensitive(), leadingFullWidth];
    return (
      <VStack key={index} spacing={0}>
        {renderRule()}
        <HStack spacing={4} modifiers={[frame({ minHeight: 20, maxHeight: 23 })]}>
          <HStack modifiers={[frame({ width: 36, alignment: 'leading' })]}>
            {task.done ? (
              <Image systemName="checkmark" size={10} color={colors.faded} />
            ) : (
              renderText(task.time, colors.ink, [labelFont, minimumScaleFactor(0.7)])
            )}
          </HStack>
          {renderText(task.title, task.done ? colors.faded : colors.ink, titleModifiers)}
          {hiddenCount > 0 && renderText('+' + hiddenCount, colors.faded, [labelFont])}
        </HStack>
      </VStack>
    );
  }

  function renderToday(page: WidgetPage) {
    const largeRowCount = page.month.weeks.length > 5 ? 2 : 3;
    const tasks = page.tasks.slice(0, isLarge ? largeRowCount : 4);
    const hiddenCount = page.taskCount - tasks.length;
    return (
      <VStack spacing={0} modifiers={[fullWidth]}>
        {renderHeader(page)}
        {tasks.map((task, index) =>
          renderTask(task, index, index === tasks.length - 1 ? hiddenCount : 0),
        )}
        {tasks.length === 0 && (
          <VStack spacing={6} alignment="leading">
            {renderRule()}
            <Text modifiers={[entryFont, foregroundStyle(colors.faded)]}>{page.emptyText}</Text>
          </VStack>
        )}
      </VStack>
    );
  }

  function renderCircle(color: string, size: number, alpha: number) {
    return (
      <Circle
        modifiers={[foregroundStyle(color), frame({ width: size, height: size }), opacity(alpha)]}
      />
    );
  }

  function renderDayNumber(cell: WidgetCell, isToday: boolean) {
    const size = isLarge ? 20 : 16;
    const plainColor = cell.holidayName === '' ? colors.ink : colors.faded;
    const numberFont = font({ size: isLarge ? 12 : 10, design });
    const countModifiers = [cellFont, frame({ maxWidth: Infinity, alignment: 'trailing' })];
    return (
      <ZStack modifiers={[frame({ height: size })]}>
        {(isToday || cell.holidayName !== '') &&
          renderCircle(isToday ? colors.accent : colors.wash, size, isTinted ? 0.25 : 1)}
        {renderText(String(cell.dayOfMonth), isToday ? colors.onAccent : plainColor, [numberFont])}
        {isLarge &&
          cell.entryCount > 1 &&
          renderText('+' + (cell.entryCount - 1), colors.faded, countModifiers)}
      </ZStack>
    );
  }

  function renderCellContent(cell: WidgetCell, isToday: boolean) {
    const entry = cell.entries[0];
    const color = entry && !entry.done ? colors.ink : colors.faded;
    if (!isLarge) return renderCircle(color, 3, entry && !isToday ? 1 : 0);
    return renderText(entry ? entry.title : cell.holidayName, color, [
      cellFont,
      privacySensitive(),
    ]);
  }

  function renderCell(cell: WidgetCell, today: string) {
    const cellFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'top' });
    if (!cell.isInMonth) return <Rectangle key={cell.date} modifiers={[opacity(0), cellFrame]} />;
    return (
      <Link
        key={cell.date}
        destination={cell.link.url}
        modifiers={[accessibilityLabel(cell.link.accessibilityLabel)]}
      >
        <VStack spacing={0} modifiers={[padding({ all: isLarge ? 1 : 0 }), cellFrame]}>
          {renderDayNumber(cell, cell.date === today)}
          {renderCellContent(cell, cell.date === today)}
        </VStack>
      </Link>
    );
  }

  function renderMonth(page: WidgetPage) {
    return (
      <VStack spacing={0} modifiers={[padding({ top: isLarge ? 4 : 10 }), fullWidth]}>
        <HStack spacing={0} modifiers={[frame({ height: 16 })]}>
          {page.month.weekdayLabels.map((label) =>
            renderText(label, colors.faded, [cellFont, fullWidth]),
          )}
        </HStack>
        {page.month.weeks.map((week, index) => (
          <VStack key={index} spacing={0}>
            {isLarge && renderRule()}
            <HStack spacing={0}>{week.map((cell) => renderCell(cell, page.date))}</HStack>
          </VStack>
        ))}
      </VStack>
    );
  }

  function listRootModifiers(url: string, alignment: 'top' | 'center') {
    return [
      padding({ top: 2, bottom: 8, horizontal: 16 }),
      frame({ maxWidth: Infinity, maxHeight: Infinity, alignment }),
      dynamicTypeSize({ max: 'xLarge' }),
      // iOS 16 has no container background.
      background(isTinted ? 'clear' : colors.paper),
      containerBackground(colors.paper, 'widget'),
      widgetURL(url),
    ];
  }

  if ('page' in props) {
    const modifiers = listRootModifiers(props.page.dayLink.url, 'top');
    return isMedium ? (
      <HStack spacing={12} alignment="top" modifiers={modifiers}>
        {renderToday(props.page)}
        {renderMonth(props.page)}
      </HStack>
    ) : (
      <VStack spacing={0} modifiers={modifiers}>
        {renderToday(props.page)}
        {isLarge && renderMonth(props.page)}
      </VStack>
    );
  }
  return (
    <VStack spacing={8} modifiers={listRootModifiers(props.notice.url, 'center')}>
      {renderRibbon()}
      <Text modifiers={[entryFont, foregroundStyle(colors.ink), multilineTextAlignment('center')]}>
        {props.notice.text}
      </Text>
    </VStack>
  );
}
