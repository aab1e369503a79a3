const HOUR_MS = 3_600_000;

const SMALL_SIZE = { family: 'systemSmall', cellCount: 2, minWidth: '110dp' };
const WIDE_SIZE = { family: 'systemMedium', cellCount: 4, minWidth: '250dp' };

/** `name` links each entry to its layouts in src/widgets. */
const WIDGETS = [
  {
    name: 'CheckIn',
    label: 'Mood check-in',
    description: 'Tap the face that fits how you feel.',
    size: WIDE_SIZE,
  },
  {
    name: 'ShowingUp',
    label: 'Showing up',
    description: 'Your reflections and homework this week. Never what you wrote.',
    size: SMALL_SIZE,
    // Android has no timeline, so this update starts the new week.
    updatePeriodMillis: HOUR_MS,
  },
  {
    name: 'RecordSession',
    label: 'Record',
    description: 'Go straight to recording a session.',
    size: SMALL_SIZE,
  },
];

const ANDROID_FONTS = ['600SemiBold', '700Bold', '800ExtraBold'].map((weight) =>
  require.resolve(`@expo-google-fonts/manrope/${weight}/Manrope_${weight}.ttf`),
);

/** The config plugins of the home-screen widgets. `resolvePath` makes a path absolute. */
function createWidgetPlugins({ identifier, resolvePath }) {
  const iosWidgets = WIDGETS.map(({ name, label, description, size }) => ({
    name,
    displayName: label,
    description,
    ios: { supportedFamilies: [size.family] },
  }));
  const androidWidgets = WIDGETS.map(({ size, ...widget }) => ({
    ...widget,
    minWidth: size.minWidth,
    minHeight: '110dp',
    targetCellWidth: size.cellCount,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    previewImage: resolvePath(`assets/widgets/${widget.name}.png`),
  }));
  return [
    resolvePath('plugins/withoutLiveActivities.cjs'),
    [
      'expo-widgets',
      {
        bundleIdentifier: `${identifier}.widgets`,
        groupIdentifier: `group.${identifier}`,
        widgets: iosWidgets,
      },
    ],
    ['react-native-android-widget', { fonts: ANDROID_FONTS, widgets: androidWidgets }],
  ];
}

module.exports = { createWidgetPlugins };
