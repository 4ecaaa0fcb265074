import type { ChoreOccurrence } from '@fridgeside/shared/chores/dueChores';
import type { IsoDate } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLateness } from '../../lib/choreText';
import { colours, spacing } from '../../theme';
import { AppText } from '../AppText';

interface ChoreLabelProps {
  occurrence: ChoreOccurrence;
  today: IsoDate;
  detail?: string;
}

/** The text of a ChoreLabel, for the accessible name of its control. */
export function getChoreLabelText({ occurrence, today, detail }: ChoreLabelProps): string {
  return [occurrence.chore.title, describeLateness(occurrence, today), detail].filter(Boolean).join(', ');
}

/** A chore's emoji and title, over its late mark and `detail`. */
export function ChoreLabel({ occurrence, today, detail = '' }: ChoreLabelProps): ReactElement {
  const { chore, completion } = occurrence;
  const isDone = completion !== null;
  const lateness = describeLateness(occurrence, today);
  return (
    <View style={styles.label}>
      {chore.emoji !== null && (
        <AppText variant="title" aria-hidden maxFontSizeMultiplier={1.3}>
          {chore.emoji}
        </AppText>
      )}
      <View style={styles.texts}>
        <AppText variant="field" isSecondary={isDone} style={isDone && styles.doneTitle}>
          {chore.title}
        </AppText>
        {(lateness !== null || detail !== '') && (
          <AppText variant="detail" isSecondary>
            {lateness !== null && (
              <AppText variant="detail" colour={colours.warning}>
                {lateness}
              </AppText>
            )}
            {lateness !== null && detail !== '' ? ` · ${detail}` : detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
