import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { createLocalStore } from '../../services/storage/createLocalStore.js';
import { renderWidget, WIDGET_NAMES } from './renderWidget.js';

const WEEK_NAME = 'week';

/**
 * Android redraws a widget in a headless task, which loads the entry and opens no journal. So the
 * entry must call this while it loads, and the week is stored in a scope of its own.
 */
export function createAndroidHomeScreen({ clock, keyValueStore, secretStore, crypto }) {
  const localStore = createLocalStore({ scope: 'widgets', keyValueStore, secretStore, crypto });

  async function readCurrentWeek() {
    const week = await localStore.get(WEEK_NAME);
    return week !== null && clock.now().toISOString() < week.endsAt ? week : null;
  }

  registerWidgetTaskHandler(async (task) => {
    task.renderWidget(renderWidget(task.widgetInfo.widgetName, await readCurrentWeek()));
  });

  async function showWeek(week) {
    await (week === null ? localStore.remove(WEEK_NAME) : localStore.set(WEEK_NAME, week));
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({ widgetName, renderWidget: () => renderWidget(widgetName, week) });
    }
  }

  return { showWeek };
}
