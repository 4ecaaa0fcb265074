import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import markImage from '../../assets/mark.png';
import { colours, spacing } from '../theme';
import { AppText } from './AppText';

const MARK_SIZE = 88;

export function Wordmark(): ReactElement {
  return (
    <View style={styles.wordmark}>
      <Image source={markImage} aria-hidden style={styles.mark} />
      <AppText variant="title" headingLevel={1} maxFontSizeMultiplier={1.4} style={styles.name}>
        Fridge
        <AppText variant="title" colour={colours.primary} style={styles.name}>
          side
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: spacing.md },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  name: { fontSize: 36, letterSpacing: -0.8 },
});
