import { Platform, type TextInputProps } from 'react-native';

export const PIN_FIELD_PROPS = {
  secureTextEntry: true,
  // A browser ignores "off" on a password field, and would offer to save the PIN and fill it in on the wall.
  autoComplete: Platform.OS === 'web' ? 'one-time-code' : 'off',
} satisfies TextInputProps;
