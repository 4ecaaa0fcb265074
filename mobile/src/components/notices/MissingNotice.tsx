import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyNotice } from './EmptyNotice';

/** Replaces an editor whose record does not exist. `noun` is such as "event". */
export function MissingNotice({ noun }: { noun: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyNotice
      icon="trash-outline"
      title={`This ${noun} is no longer here`}
      detail="Someone may have deleted it."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
