import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import { getRecordContent } from '../widgetContent.js';
import { WidgetSurface } from './WidgetSurface.js';
import { WidgetText } from './WidgetText.js';

const BUTTON_SIZE = 56;

function drawMicrophoneSvg({ surfaceOnHero, primaryOnHero }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 56 56">
    <circle cx="28" cy="28" r="28" fill="${surfaceOnHero}"/>
    <rect x="23" y="15" width="10" height="17" rx="5" fill="${primaryOnHero}"/>
    <path d="M19.5 26v1a8.5 8.5 0 0 0 17 0v-1M28 35.5V40M24 40h8" fill="none"
      stroke="${primaryOnHero}" stroke-width="2" stroke-linecap="round"/>
  </svg>`;
}

export function RecordWidget({ colors }) {
  const { title, subtitle, label, url } = getRecordContent();
  return (
    <WidgetSurface
      gradient={colors.heroGradient}
      url={url}
      label={label}
      style={{ justifyContent: 'space-between' }}
    >
      <SvgWidget
        svg={drawMicrophoneSvg(colors)}
        style={{ width: BUTTON_SIZE, height: BUTTON_SIZE }}
      />
      <FlexWidget>
        <WidgetText text={title} size={20} weight="extraBold" color={colors.onHero} />
        <WidgetText text={subtitle} size={13} color={colors.onHero} />
      </FlexWidget>
    </WidgetSurface>
  );
}
