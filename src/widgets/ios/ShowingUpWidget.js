import { Circle, HStack, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

export function ShowingUpWidget(
  { content, schemes },
  { colorScheme, widgetRenderingMode, widgetContentMargins },
) {
  'widget';
  if (!content) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  const colors = schemes[colorScheme];
  const gradient = {
    type: 'linearGradient',
    colors: colors.backgroundGradient,
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  // iOS 16 has no container, so the content brings its own margins and background.
  const surface = widgetContentMargins
    ? [containerBackground(gradient, 'widget')]
    : [padding({ all: 16 }), frame({ maxWidth: 1_000, maxHeight: 1_000 }), background(gradient)];
  // A tinted Home Screen draws everything in one colour, so a solid circle would hide its count.
  const circleOpacity = widgetRenderingMode === 'fullColor' ? 1 : 0.25;
  const getTextStyle = (size, weight, color) => [
    font({ size, weight, design: 'rounded' }),
    foregroundStyle(color),
    minimumScaleFactor(0.7),
  ];
  const captionStyle = getTextStyle(13, 'semibold', colors.textSecondary);
  return (
    <HStack
      spacing={0}
      modifiers={surface.concat(
        accessibilityElement('ignore'),
        accessibilityLabel(content.label),
        widgetURL(content.url),
      )}
    >
      <VStack alignment="leading" spacing={0}>
        <Text modifiers={getTextStyle(17, 'bold', colors.textPrimary)}>{content.title}</Text>
        <Text modifiers={captionStyle}>{content.subtitle}</Text>
        <Spacer minLength={4} />
        <VStack alignment="leading" spacing={6}>
          {content.rows.length === 0 && <Text modifiers={captionStyle}>{content.emptyText}</Text>}
          {content.rows.map(({ count, text, color }) => (
            <HStack key={text} spacing={8}>
              <ZStack modifiers={[frame({ width: 32, height: 32 })]}>
                <Circle modifiers={[foregroundStyle(color), opacity(circleOpacity)]} />
                <Text modifiers={getTextStyle(16, 'heavy', colors.onPastel)}>{count}</Text>
              </ZStack>
              <Text modifiers={getTextStyle(13, 'bold', colors.textPrimary)}>{text}</Text>
            </HStack>
          ))}
        </VStack>
      </VStack>
      <Spacer minLength={0} />
    </HStack>
  );
}
