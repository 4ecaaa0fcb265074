import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, spacing } from '../../theme';
import { AppText } from '../AppText';
import { DecorativeText } from '../DecorativeText';

export interface DayTitle {
  text: string;
  /** Null for the count of the titles that are left out. */
  colour: string | null;
}

/** A day's first events, in a month cell that is wide enough for words. */
export function DayTitles({ titles }: { titles: DayTitle[] }): ReactElement {
  return (
    <View style={styles.titles}>
      {titles.map(({ text, colour }, index) => (
        <AppText
          key={index}
          variant="caption"
          isSecondary={colour === null}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.title, colour !== null && { color: colour, backgroundColor: getTint(colour) }]}
        >
          <DecorativeText text={text} />
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { alignSelf: 'stretch', gap: 2, paddingHorizontal: 2, paddingTop: 2 },
  title: { lineHeight: 18, paddingHorizontal: spacing.xs, borderRadius: spacing.xs },
});
