import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/index.js';
import { CircleCanvas } from './CircleCanvas.js';

const LINE_HEIGHT_RATIO = 1.2;
const MAX_COUNT_FONT_SIZE = 14;

/** A circle's size is data, so its text cannot follow the text size. The topics page does. */
function getTypography(fontSize) {
  return { fontSize, lineHeight: LINE_HEIGHT_RATIO * fontSize, maxScale: 1 };
}

function renderLabel({ label: { lines, fontSize, width }, count }) {
  return (
    <View style={{ width }}>
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="label"
          typography={getTypography(fontSize)}
          color="onPastel"
          align="center"
          numberOfLines={1}
        >
          {line}
        </Text>
      ))}
      <Text
        variant="caption"
        typography={getTypography(Math.min(fontSize, MAX_COUNT_FONT_SIZE))}
        color="onPastel"
        align="center"
      >
        {count}
      </Text>
    </View>
  );
}

/** The result of `layOutTopicCircles` on a canvas. Each circle opens its topic. */
export function TopicCircles({ circles, width, height }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <CircleCanvas
      circles={circles}
      width={width}
      height={height}
      getLabel={({ name, count }) => t('explore.topics.topicCount', { name, count })}
      onPress={({ id }) => router.push(`/topics/${id}`)}
      renderContent={renderLabel}
    />
  );
}
