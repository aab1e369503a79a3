import { MOOD_FACES } from 'afterword-functions/domain/collections';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../ui/index.js';

const FACE_SIZE = 44;

/** An illustration of the five faces at one size, for where there is nothing to count yet. */
export function FaceRow() {
  return (
    <View style={styles.row}>
      {MOOD_FACES.map((face, index) => (
        <View key={face} style={index % 2 === 0 && styles.lowered}>
          <MoodFace face={face} size={FACE_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
  lowered: { marginTop: 18 },
});
