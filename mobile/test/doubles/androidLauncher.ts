/**
 * Doubles react-native-android-widget's native module. Import it before the library, which picks
 * its module as it loads. The trees that it keeps come from the library's own `buildWidgetTree`.
 */
import { AppRegistry, NativeModules, Platform, type TaskProvider } from 'react-native';
import type { WidgetInfo } from 'react-native-android-widget';

type PlacedWidget = Omit<WidgetInfo, 'screenInfo'>;

interface WidgetNode {
  props: { text?: string; clickActionData?: { uri: string } };
  children: WidgetNode[];
}

export const launcher = {
  placedWidgets: [] as PlacedWidget[],
  treesById: new Map<number, WidgetNode>(),
};

let headlessTaskProvider: TaskProvider;

Object.assign(Platform, { OS: 'android' });
Object.assign(AppRegistry, {
  registerHeadlessTask: (_key: string, provider: TaskProvider) => (headlessTaskProvider = provider),
});
NativeModules.AndroidWidget = {
  getWidgetInfo: async (name: string) =>
    launcher.placedWidgets.filter((widget) => widget.widgetName === name),
  drawWidgetById: (config: { light: WidgetNode }, _name: string, widgetId: number) =>
    launcher.treesById.set(widgetId, config.light),
};

export function runHeadlessTask(widget: PlacedWidget, widgetAction = 'WIDGET_UPDATE') {
  return headlessTaskProvider()({ ...widget, widgetAction });
}

export function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

export function listTexts(node: WidgetNode): string[] {
  return listNodes(node).flatMap(({ props }) => props.text ?? []);
}

export function listUrls(node: WidgetNode): string[] {
  return listNodes(node).flatMap(({ props }) => props.clickActionData?.uri ?? []);
}
