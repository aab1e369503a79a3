import { StyleSheet, View } from 'react-native';

/** Draws a switch at the size and shape of an iPhone's, which the browser's own does not have. */
export function PreviewSwitch({ value, trackColor, thumbColor }) {
  const track = {
    backgroundColor: trackColor[value],
    alignItems: value ? 'flex-end' : 'flex-start',
  };
  return (
    <View style={[styles.track, track]}>
      <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, borderRadius: 16, padding: 2 },
  thumb: { width: 27, height: 27, borderRadius: 14 },
});
