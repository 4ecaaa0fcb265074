import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { getArrowKeyProps } from '../../lib/arrowKeys';
import { AppText } from '../AppText';
import { ErrorText } from './ErrorText';
import { rowStyles } from './rowStyles';

interface ChoicesRowProps {
  label: string;
  role?: 'group' | 'radiogroup';
  error?: string;
}

/** A label over wrapping pills or swatches. */
export function ChoicesRow({
  label,
  role = 'group',
  error,
  children,
}: PropsWithChildren<ChoicesRowProps>): ReactElement {
  return (
    <View style={rowStyles.stackedRow}>
      <AppText variant="field">{label}</AppText>
      <View role={role} aria-label={label} {...getArrowKeyProps()} style={rowStyles.wrappingContent}>
        {children}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
