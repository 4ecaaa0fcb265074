import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { rowStyles } from '../../components/form/rowStyles';

export function UrlRow({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <View style={rowStyles.stackedRow}>
      <AppText variant="field">{label}</AppText>
      <AppText variant="detail" isSecondary selectable>
        {url}
      </AppText>
    </View>
  );
}
