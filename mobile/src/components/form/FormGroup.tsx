import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

interface FormGroupProps {
  title?: string;
  /** Explains the group, under it. */
  footer?: string;
}

/** A bordered group that puts a divider between its direct children. */
export function FormGroup({ title, footer, children }: PropsWithChildren<FormGroupProps>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText variant="groupLabel" isSecondary headingLevel={2} style={[styles.caption, styles.title]}>
          {title}
        </AppText>
      )}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
      </View>
      {Boolean(footer) && (
        <AppText variant="detail" isSecondary style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.md },
  title: { marginTop: spacing.row },
  group: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: spacing.md, backgroundColor: colours.border },
});
