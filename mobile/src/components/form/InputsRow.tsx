import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ErrorText } from './ErrorText';
import { rowStyles } from './rowStyles';

interface InputsRowProps {
  label: string;
  error?: string;
}

/** A label with compact inputs at its right, such as a DateInput. */
export function InputsRow({ label, error, children }: PropsWithChildren<InputsRowProps>): ReactElement {
  return (
    <View>
      <View style={[rowStyles.row, styles.row]}>
        <AppText variant="field" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.inputs}>{children}</View>
      </View>
      <ErrorText message={error} style={rowStyles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingVertical: spacing.xs },
  // The minimum width makes rows with short labels, such as Starts and Ends, wrap together.
  label: { flexGrow: 1, minWidth: sizes.target, paddingVertical: spacing.sm },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
