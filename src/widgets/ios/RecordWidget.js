import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

export function RecordWidget(
  { content, schemes },
  { colorScheme, widgetRenderingMode, widgetContentMargins },
) {
  'widget';
  if (!content) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  const colors = schemes[colorScheme];
  const gradient = {
    type: 'linearGradient',
    colors: colors.heroGradient,
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  // iOS 16 has no container, so the content brings its own margins and background.
  const surface = widgetContentMargins
    ? [containerBackground(gradient, 'widget')]
    : [padding({ all: 16 }), frame({ maxWidth: 1_000, maxHeight: 1_000 }), background(gradient)];
  // A tinted Home Screen draws everything in one colour, so a solid circle would hide its icon.
  const circleOpacity = widgetRenderingMode === 'fullColor' ? 1 : 0.25;
  const getTextStyle = (size, weight) => [
    font({ size, weight, design: 'rounded' }),
    foregroundStyle(colors.onHero),
  ];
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
        <ZStack modifiers={[frame({ width: 56, height: 56 })]}>
          <Circle modifiers={[foregroundStyle(colors.surfaceOnHero), opacity(circleOpacity)]} />
          <Image systemName="mic.fill" size={24} color={colors.primaryOnHero} />
        </ZStack>
        <Spacer minLength={4} />
        <Text modifiers={getTextStyle(20, 'heavy')}>{content.title}</Text>
        <Text modifiers={getTextStyle(13, 'semibold')}>{content.subtitle}</Text>
      </VStack>
      <Spacer minLength={0} />
    </HStack>
  );
}
