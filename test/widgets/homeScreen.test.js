import { runInNewContext } from 'node:vm';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createHomeScreen } from '../../src/widgets/createHomeScreen.js';
import { createFakeKeyValueStore, createFakeSecretStore } from '../fakes/storage.js';
import { createFakeClock } from '../fakes/system.js';
import { webCrypto } from '../fakes/webCrypto.js';

const WEEK = { endsAt: '2027-05-17T04:00:00.000Z', reflectionCount: 3, homeworkCount: 1 };
const WEEK_LABEL = 'This week: 3 reflections, 1 homework done';
const EMPTY_LABEL = 'A fresh week. Start whenever you like.';
const FACE_URLS = ['awful', 'low', 'okay', 'good', 'great'].map(
  (face) => `afterword://check-in?face=${face}`,
);

const mockIosWidgets = {};
const mockSharedUris = new Set();

// The native halves: expo-widgets stores each layout and timeline, and @expo/ui names each view.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: (_, type) => (props) => ({ type, props }),
  requireNativeModule: () => ({
    widgetsDirectory: 'file:///group/',
    Widget: function Widget(name, layout) {
      this.updateTimeline = (entries) => (mockIosWidgets[name] = { layout, entries });
    },
  }),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ hash: 'hash', localUri: 'asset', downloadAsync() {} }) },
}));
jest.mock('expo-file-system', () => ({
  File: function File(...parts) {
    this.uri = parts.join('');
    this.copy = (destination) => mockSharedUris.add(destination.uri);
  },
}));

function createAdapters() {
  const clock = createFakeClock();
  clock.setNow('2027-05-12T12:00:00.000Z');
  return {
    clock,
    crypto: webCrypto,
    keyValueStore: createFakeKeyValueStore(),
    secretStore: createFakeSecretStore(),
  };
}

/** Returns every value of `key` at any depth of `tree`. */
function findValues(tree, key) {
  const values = [];
  JSON.stringify(tree, (name, value) => {
    if (name === key && value !== undefined) values.push(value);
    return value;
  });
  return values;
}

function defineIosTests() {
  function createElement(type, props) {
    const element = typeof type === 'function' ? type(props) : { type, props };
    return typeof element?.type === 'function'
      ? createElement(element.type, element.props)
      : element;
  }

  /** Runs the stored source as the extension does: with only @expo/ui and JSX in scope. */
  function renderLayout(name, props, environment) {
    const layout = runInNewContext(`(${mockIosWidgets[name].layout})`, {
      ...require('@expo/ui/swift-ui'),
      ...require('@expo/ui/swift-ui/modifiers'),
      _jsx: createElement,
      _jsxs: createElement,
    });
    return layout(props, { colorScheme: 'light', widgetContentMargins: {}, ...environment });
  }

  function renderEntry(name, { index = 0, ...environment } = {}) {
    return renderLayout(name, mockIosWidgets[name].entries[index].props, environment);
  }

  beforeEach(() => createHomeScreen(createAdapters()).showWeek(WEEK));

  test('each face links to its check-in', () => {
    expect(findValues(renderEntry('CheckIn'), 'destination')).toEqual(FACE_URLS);
  });

  test('each face is an image in the shared directory', () => {
    expect(findValues(renderEntry('CheckIn'), 'uiImage').sort()).toEqual(
      [...mockSharedUris].sort(),
    );
    expect(mockSharedUris.size).toBe(5);
  });

  test('the record widget links to Record', () => {
    expect(findValues(renderEntry('RecordSession'), 'url')).toEqual(['afterword://record']);
  });

  test('the week shows its counts', () => {
    expect(findValues(renderEntry('ShowingUp'), 'label')).toEqual([WEEK_LABEL]);
  });

  test('the timeline empties the week at its end', () => {
    expect(mockIosWidgets.ShowingUp.entries[1].timestamp).toBe(Date.parse(WEEK.endsAt));
    expect(findValues(renderEntry('ShowingUp', { index: 1 }), 'label')).toEqual([EMPTY_LABEL]);
  });

  test('a null week leaves no count in the timeline', async () => {
    await createHomeScreen(createAdapters()).showWeek(null);

    expect(findValues(mockIosWidgets.ShowingUp.entries, 'count')).toEqual([]);
  });

  test('the props hold no null, which a property list refuses', () => {
    expect(JSON.stringify(findValues(mockIosWidgets, 'entries'))).not.toContain('null');
  });

  test.each([
    ['CheckIn', ['#0B1722', '#211B3C']],
    ['ShowingUp', ['#0B1722', '#211B3C']],
    ['RecordSession', ['#0A5C99', '#41409F']],
  ])('%s draws its own dark background on iOS 16', (name, expected) => {
    const tree = renderEntry(name, { colorScheme: 'dark', widgetContentMargins: undefined });

    expect(findValues(tree, 'colors')).toEqual([expected]);
  });

  test.each(['CheckIn', 'ShowingUp', 'RecordSession'])('%s renders a placeholder', (name) => {
    expect(renderLayout(name, {}).type).toBe('SpacerView');
  });
}

function defineAndroidTests() {
  const drawings = {};
  let adapters;
  let homeScreen;

  async function runHeadlessUpdate(widgetName) {
    const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
    await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1 });
    return drawings[widgetName].light;
  }

  beforeEach(async () => {
    NativeModules.AndroidWidget ??= {
      getWidgetInfo: async () => [{ widgetId: 1 }],
      drawWidgetById: (drawing, name) => (drawings[name] = drawing),
    };
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
    adapters = createAdapters();
    homeScreen = createHomeScreen(adapters);
    await homeScreen.showWeek(WEEK);
  });

  test('a tap on each face opens its check-in', () => {
    expect(findValues(drawings.CheckIn.light.children, 'uri')).toEqual(FACE_URLS);
  });

  test('a tap on the record widget opens Record', () => {
    expect(drawings.RecordSession.light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'afterword://record' },
    });
  });

  test('the dark drawing has the dark background', () => {
    expect(drawings.ShowingUp.dark.props.backgroundGradient.from).toBe('#0B1722');
  });

  test('a headless update in a new process shows the stored week', async () => {
    createHomeScreen(adapters);

    expect((await runHeadlessUpdate('ShowingUp')).props.accessibilityLabel).toBe(WEEK_LABEL);
  });

  test('a headless update after the end of the week shows an empty one', async () => {
    adapters.clock.setNow(WEEK.endsAt);

    expect((await runHeadlessUpdate('ShowingUp')).props.accessibilityLabel).toBe(EMPTY_LABEL);
  });

  test('a null week removes the stored counts', async () => {
    await homeScreen.showWeek(null);

    expect(adapters.keyValueStore.values.has('widgets/week')).toBe(false);
  });
}

Platform.select({ ios: defineIosTests, android: defineAndroidTests })();
