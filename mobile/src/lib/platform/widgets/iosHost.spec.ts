/** The iOS timeline, and the widget's layout evaluated apart from the app, as the extension does. */
import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import * as components from '@expo/ui/swift-ui';
import { Tones } from '@/constants/Tones';
import { listDays, toInstant } from '@/lib/domain/days';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';
import { createIosWidgetHost } from './iosHost';

const mockAppGroup = {};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  class Widget {
    constructor(_name, layout) {
      mockAppGroup.layout = layout;
    }
    updateTimeline(timeline) {
      mockAppGroup.timeline = timeline;
    }
  }
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'ExpoWidgets' ? { Widget } : expo.requireNativeModule(name),
  };
});

const FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge'];

let phone;

beforeEach(async () => {
  phone = await startTestPhone((platform) => {
    platform.clock.setTime(toInstant('2027-01-11', 600));
    platform.widgets = createIosWidgetHost();
  });
});
afterEach(stopTestPhones);

async function waitForTimeline() {
  await phone.services.widgets.waitUntilIdle();
  return mockAppGroup.timeline;
}

function evaluateLayout(props, widgetFamily) {
  const createElement = (type, elementProps) => ({ type, props: elementProps });
  const layout = runInNewContext(`(${mockAppGroup.layout})`, {
    ...components,
    ...modifiers,
    _jsx: createElement,
    _jsxs: createElement,
  });
  return layout(props, { widgetFamily, widgetRenderingMode: 'fullColor' });
}

/** Renders the entry that WidgetKit shows at 00:00 of `date`. */
async function renderOn(date, widgetFamily) {
  const timeline = await waitForTimeline();
  const entry = timeline.findLast(({ timestamp }) => timestamp <= toInstant(date, 0));
  return evaluateLayout(entry.props, widgetFamily);
}

function listProps(node, type) {
  if (!node?.props) return [];
  const descendants = [node.props.children]
    .flat(Infinity)
    .flatMap((child) => listProps(child, type));
  return node.type === type ? [node.props, ...descendants] : descendants;
}

const listTexts = (node) => listProps(node, components.Text).map((props) => props.children);

describe('the timeline', () => {
  test('has an entry at the midnight that starts each of 14 days', async () => {
    const timeline = await waitForTimeline();

    expect(
      timeline.slice(0, -1).map(({ timestamp, props }) => [timestamp, props.page.date]),
    ).toEqual(
      listDays('2027-01-11', 14).map((date) => [new Date(`${date}T00:00`).getTime(), date]),
    );
  });

  test.each(['2027-01-25', '2028-06-01'])('has run out on %s, and names no day', async (date) => {
    expect(listTexts(await renderOn(date, 'systemLarge'))).toEqual([
      'Open Galpi to see today’s page.',
    ]);
  });

  test('holds no null or undefined, which a property list refuses', async () => {
    await phone.addEntry({ startMin: null });
    const invalidKeys = [];

    JSON.stringify(await waitForTimeline(), (key, value) => {
      if (value === null || value === undefined) invalidKeys.push(key);
      return value;
    });

    expect(invalidKeys).toEqual([]);
  });

  test('holds no entry text after delete-all', async () => {
    await phone.addEntry({ text: 'Dentist' });
    expect(JSON.stringify(await waitForTimeline())).toContain('Dentist');

    await phone.services.backup.deleteAllData();

    expect(JSON.stringify(mockAppGroup)).not.toContain('Dentist');
  });

  test('the widget is drawn on 1 February with the app closed since 31 January', async () => {
    phone.platform.clock.setTime(toInstant('2027-01-31', 1200));
    await phone.addEntry({ text: 'Rent', date: '2027-02-01' });

    const widget = await renderOn('2027-02-01', 'systemLarge');

    expect(listTexts(widget).slice(0, 4)).toEqual(['February 1', 'Monday', 'All day', 'Rent']);
    expect(listProps(widget, components.Link).map((props) => props.destination)).toEqual([
      'galpi:///?compose=1',
      ...listDays('2027-02-01', 28).map((date) => `galpi:///day/${date}`),
    ]);
  });
});

describe('the layout', () => {
  test('acceptance check 4: Calendar and widget show the entry', async () => {
    await phone.addEntry({ text: '병원', date: '2027-01-12' });

    const links = listProps(await renderOn('2027-01-11', 'systemLarge'), components.Link);

    const cell = links.find((props) => props.destination === 'galpi:///day/2027-01-12').children;
    expect(listTexts(cell)).toEqual(['12', '병원']);
  });

  test.each(FAMILIES)('%s opens the day that it shows', async (family) => {
    const widget = await renderOn('2027-01-13', family);

    expect(widget.props.modifiers).toContainEqual(modifiers.widgetURL('galpi:///day/2027-01-13'));
  });

  test('counts the tasks that have no row', async () => {
    for (let index = 0; index < 6; index++)
      await phone.addEntry({ text: `Task ${index}`, startMin: index });

    expect(listTexts(await renderOn('2027-01-11', 'systemSmall')).slice(-2)).toEqual([
      'Task 3',
      '+2',
    ]);
  });

  test('takes the chosen tone', async () => {
    await phone.services.context.settings.updateSettings({ paperTone: 'sepia' });

    const widget = await renderOn('2027-01-11', 'systemSmall');

    expect(widget.props.modifiers).toContainEqual(
      modifiers.containerBackground(Tones.sepia.paper, 'widget'),
    );
  });

  test('draws a blank placeholder without props', () => {
    expect(listTexts(evaluateLayout({}, 'systemMedium'))).toEqual([]);
  });
});
