import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import { COLORS } from '../../theme/colors.js';
import { getCheckInContent, getRecordContent, getShowingUpContent } from '../widgetContent.js';
import { CheckInWidget } from './CheckInWidget.js';
import { RecordWidget } from './RecordWidget.js';
import { ShowingUpWidget } from './ShowingUpWidget.js';

const FACE_IMAGES = {
  awful: require('../../../assets/widgets/face-awful.png'),
  low: require('../../../assets/widgets/face-low.png'),
  okay: require('../../../assets/widgets/face-okay.png'),
  good: require('../../../assets/widgets/face-good.png'),
  great: require('../../../assets/widgets/face-great.png'),
};

/** The extension can read only the App Group's directory, so each image is copied there once. */
async function addSharedImage(option) {
  const asset = Asset.fromModule(FACE_IMAGES[option.face]);
  const sharedFile = new File(widgetsDirectory, `${option.face}-${asset.hash}.png`);
  if (!sharedFile.exists) {
    await asset.downloadAsync();
    await new File(asset.localUri).copy(sharedFile, { overwrite: true });
  }
  return { ...option, imageUri: sharedFile.uri };
}

/**
 * A layout is stored as source text and runs in the widget extension. It can use only its own
 * arguments and the exports of @expo/ui, so text and colours travel in its props. The system also
 * renders it with empty props, as a placeholder.
 */
export function createIosHomeScreen({ clock }) {
  const checkIn = createWidget('CheckIn', CheckInWidget);
  const showingUp = createWidget('ShowingUp', ShowingUpWidget);
  const record = createWidget('RecordSession', RecordWidget);
  const createProps = (content) => ({ content, schemes: COLORS });
  const createEntry = (date, week) => ({ date, props: createProps(getShowingUpContent(week)) });

  async function showWeek(week) {
    showingUp.updateTimeline([
      createEntry(clock.now(), week),
      ...(week === null ? [] : [createEntry(new Date(week.endsAt), null)]),
    ]);
    record.updateSnapshot(createProps(getRecordContent()));
    const content = getCheckInContent();
    const faces = await Promise.all(content.faces.map(addSharedImage));
    checkIn.updateSnapshot(createProps({ ...content, faces }));
  }

  return { showWeek };
}
