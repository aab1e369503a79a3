import { COLORS } from '../../theme/colors.js';
import { CheckInWidget } from './CheckInWidget.js';
import { RecordWidget } from './RecordWidget.js';
import { ShowingUpWidget } from './ShowingUpWidget.js';

/** By the names in config/createWidgetPlugins.cjs. */
const WIDGETS = { CheckIn: CheckInWidget, ShowingUp: ShowingUpWidget, RecordSession: RecordWidget };

export const WIDGET_NAMES = Object.keys(WIDGETS);

/** Returns both schemes, so that the launcher can switch between them without the app. */
export function renderWidget(name, week) {
  const Widget = WIDGETS[name];
  return {
    light: <Widget week={week} colors={COLORS.light} />,
    dark: <Widget week={week} colors={COLORS.dark} />,
  };
}
