import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  aspectRatio,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

export function CheckInWidget({ content, schemes }, { colorScheme, widgetContentMargins }) {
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
  const titleFont = font({ size: 19, weight: 'bold', design: 'rounded' });
  const nameFont = font({ size: 12, weight: 'semibold', design: 'rounded' });
  return (
    <VStack alignment="leading" spacing={14} modifiers={surface.concat(widgetURL(content.url))}>
      <Text modifiers={[titleFont, foregroundStyle(colors.textPrimary)]}>{content.title}</Text>
      <HStack spacing={10}>
        {content.faces.map(({ face, name, label, url, imageUri }) => (
          <Link key={face} destination={url} modifiers={[accessibilityLabel(label)]}>
            <VStack spacing={6} modifiers={[frame({ minWidth: 44 })]}>
              <Image
                uiImage={imageUri}
                modifiers={[
                  resizable(),
                  widgetAccentedRenderingMode('desaturated'),
                  aspectRatio({ contentMode: 'fit' }),
                ]}
              />
              <Text modifiers={[nameFont, foregroundStyle(colors.textSecondary)]}>{name}</Text>
            </VStack>
          </Link>
        ))}
      </HStack>
    </VStack>
  );
}
