/** The Android widget's real tree, from real SQLite, with only the native module doubled. */
import {
  launcher,
  listNodes,
  listTexts,
  listUrls,
  runHeadlessTask,
} from '@/test/doubles/androidLauncher';
import { PixelRatio } from 'react-native';
import { Tones } from '@/constants/Tones';
import { listDays, toInstant } from '@/lib/domain/days';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';
import { createAndroidWidgetHost } from './androidHost';

const LARGE = { widgetName: 'MonthWidget', widgetId: 1, width: 320, height: 400 };
const MEDIUM = { widgetName: 'TodayWidget', widgetId: 2, width: 320, height: 180 };
const SMALL = { widgetName: 'TodayWidget', widgetId: 3, width: 150, height: 180 };

let phone;

beforeEach(async () => {
  launcher.placedWidgets = [LARGE, MEDIUM, SMALL];
  launcher.treesById.clear();
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  phone = await startTestPhone((platform) => {
    platform.clock.setTime(toInstant('2027-01-11', 600));
    platform.widgets = createAndroidWidgetHost(platform);
  });
});
afterEach(stopTestPhones);

function getWidget({ widgetId }) {
  const root = launcher.treesById.get(widgetId);
  const [today, month] = root.children;
  const findCell = (date) =>
    listNodes(month).find(({ props }) => props.clickActionData?.uri === `galpi:///day/${date}`);
  return { root, today, month, findCell };
}

async function waitForWidget(widget) {
  await phone.services.widgets.waitUntilIdle();
  return getWidget(widget);
}

async function drawWithAppClosed(date) {
  await phone.services.stop();
  phone.platform.clock.setTime(toInstant(date, 0));
  await runHeadlessTask(LARGE);
  return getWidget(LARGE);
}

describe('acceptance check 4: Calendar and widget show the entry', () => {
  beforeEach(() => phone.addEntry({ text: '병원', date: '2027-01-12', startMin: 900 }));

  test('the cell of the 12th shows the title', async () => {
    const { findCell } = await waitForWidget(LARGE);

    expect(listTexts(findCell('2027-01-12'))).toEqual(['12', '병원']);
  });

  test('on the 12th, the widget lists it among the tasks', async () => {
    const { today } = await drawWithAppClosed('2027-01-12');

    expect(listTexts(today)).toEqual(['January 12', 'Tuesday', '15:00', '병원']);
  });
});

describe('while the app runs', () => {
  test('a change redraws every placed widget', async () => {
    await phone.addEntry({ text: 'Dentist' });
    await phone.services.widgets.waitUntilIdle();

    for (const widget of launcher.placedWidgets) {
      expect(listTexts(getWidget(widget).today)).toContain('Dentist');
    }
  });

  test('the widget takes the chosen tone and typeface', async () => {
    await phone.services.context.settings.updateSettings({
      paperTone: 'night',
      typeface: 'serifB',
    });
    const { root } = await waitForWidget(LARGE);

    expect(root.props.backgroundColor).toBe(Tones.night.paper);
    expect(listNodes(root).find(({ props }) => props.text === 'January 11').props).toMatchObject({
      color: Tones.night.ink,
      fontFamily: 'NanumMyeongjo_400Regular',
    });
  });

  test.each([LARGE, MEDIUM])(
    '$widgetName opens today, the quick-entry line and each day',
    async (widget) => {
      const { root } = await waitForWidget(widget);

      expect(listUrls(root)).toEqual([
        'galpi:///day/2027-01-11',
        'galpi:///?compose=1',
        ...listDays('2027-01-01', 31).map((date) => `galpi:///day/${date}`),
      ]);
    },
  );

  test('a holiday is named in muted text', async () => {
    const { findCell } = await waitForWidget(LARGE);

    const textNodes = listNodes(findCell('2027-01-01')).filter(({ props }) => props.text);
    expect(textNodes.map(({ props }) => props)).toMatchObject([
      { text: '1', color: Tones.cream.faded },
      { text: expect.stringContaining('New Year'), color: Tones.cream.faded },
    ]);
  });

  test('delete-all leaves no entry text in any widget', async () => {
    const serializeTrees = () => JSON.stringify([...launcher.treesById.values()]);
    await phone.addEntry({ text: 'Dentist' });
    await phone.services.widgets.waitUntilIdle();
    expect(serializeTrees()).toContain('Dentist');

    await phone.services.backup.deleteAllData();

    expect(serializeTrees()).not.toContain('Dentist');
  });

  test('tasks without a row are counted on the last row', async () => {
    for (let index = 0; index < 25; index++)
      await phone.addEntry({ text: `Task ${index}`, startMin: index });
    const { today } = await waitForWidget(SMALL);

    expect(listTexts(today).slice(-2)).toEqual(['Task 3', '+21']);
  });

  test('a cell counts the entries that have no line', async () => {
    for (let index = 0; index < 5; index++)
      await phone.addEntry({ text: 'Yoga', date: '2027-01-20' });
    const { findCell } = await waitForWidget(LARGE);

    expect(listTexts(findCell('2027-01-20'))).toEqual(['20', '+4', 'Yoga']);
  });
});

describe('the headless task', () => {
  test('the widget is drawn on 1 February with the app closed since 31 January', async () => {
    phone.platform.clock.setTime(toInstant('2027-01-31', 1200));
    await phone.addEntry({ text: 'Cleaning', date: '2027-01-31' });
    await phone.addEntry({ text: 'Rent', date: '2027-02-01' });
    await phone.services.widgets.waitUntilIdle();

    const { root, today, month } = await drawWithAppClosed('2027-02-01');

    expect(listTexts(today)).toEqual(['February 1', 'Monday', 'All day', 'Rent']);
    expect(listUrls(month)).toEqual(
      listDays('2027-02-01', 28).map((date) => `galpi:///day/${date}`),
    );
    expect(listTexts(root)).not.toContain('Cleaning');
  });

  test('closes the connection that it opened', async () => {
    const openSpy = jest.spyOn(phone.platform.databaseFile, 'open');

    await runHeadlessTask(LARGE, 'WIDGET_ADDED');

    const connection = await openSpy.mock.results[0].value;
    await expect(connection.executeScript('SELECT 1')).rejects.toMatchObject({
      message: 'The database connection is not open',
    });
  });

  test('shows the notice, not an earlier day, when the database cannot be opened', async () => {
    await phone.services.widgets.waitUntilIdle();
    await phone.services.context.database.write([], (session) =>
      session.run('PRAGMA user_version = 999'),
    );

    const { root } = await drawWithAppClosed('2027-01-12');

    expect(listTexts(root)).toEqual(['Open Galpi to see today’s page.']);
  });
});
