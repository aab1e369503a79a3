import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';
import { HaloIcon, PageIntro, Screen, ScreenHeader } from '../ui/index.js';

/** The layout that export, sign-out and deletion share. `header` is the header's title. */
export function TaskScreen({ header, icon, pastel, title, message, isCentered, footer, children }) {
  const { isLargeText } = useTheme();
  return (
    <Screen
      header={<ScreenHeader title={header} />}
      footer={footer}
      contentStyle={isCentered && styles.centered}
    >
      {icon && !isLargeText && <HaloIcon icon={icon} pastel={pastel} size={104} />}
      <PageIntro align="center" title={title} message={message} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
