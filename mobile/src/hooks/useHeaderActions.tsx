import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { HeaderActions } from '../components/HeaderActions';

/** Puts IconButtons at the right of the header. Memoize `actions`, because each new value redraws the header. */
export function useHeaderActions(actions: ReactNode): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <HeaderActions>{actions}</HeaderActions> });
  }, [navigation, actions]);
}
