import type { ContactKind } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { getArrowKeyProps } from '../../lib/arrowKeys';
import { colours, radii, sizes, spacing } from '../../theme';

const KINDS: ContactKind[] = ['person', 'place'];

export const TAB_LABELS: Record<ContactKind, string> = { person: 'People', place: 'Places' };

interface KindTabsProps {
  selectedKind: ContactKind;
  onSelect: (kind: ContactKind) => void;
}

export function KindTabs({ selectedKind, onSelect }: KindTabsProps): ReactElement {
  return (
    <View role="tablist" {...getArrowKeyProps()} style={styles.tabs}>
      {KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="tab"
          aria-selected={kind === selectedKind}
          onPress={() => onSelect(kind)}
          style={[styles.tab, kind === selectedKind && styles.selectedTab]}
        >
          <AppText variant="row" colour={kind === selectedKind ? colours.onFill : colours.text}>
            {TAB_LABELS[kind]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.target,
    borderRadius: radii.segment,
  },
  selectedTab: { backgroundColor: colours.primary },
});
