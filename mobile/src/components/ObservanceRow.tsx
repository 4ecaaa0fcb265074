import type { Observance } from '@fridgeside/shared/calendar/observances';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatObservance } from '../lib/occurrenceText';
import { colours, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A holiday, or a birthday that opens its person. */
export function ObservanceRow({ observance }: { observance: Observance }): ReactElement {
  const navigation = useNavigation();
  const text = formatObservance(observance);
  const content = (
    <>
      <Icon name={observance.kind === 'holiday' ? 'flag' : 'gift'} size={16} colour={colours.warning} />
      <AppText style={styles.text}>{text}</AppText>
    </>
  );
  if (observance.kind === 'holiday') return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={text}
      onPress={() => navigation.navigate('ContactEditor', { contactId: observance.contactId })}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    borderRadius: radii.segment,
  },
  text: { flexShrink: 1 },
});
