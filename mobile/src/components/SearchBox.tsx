import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { colours, sizes } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

const MAX_QUERY_LENGTH = 200;

interface SearchBoxProps extends Pick<TextBoxProps, 'autoFocus' | 'placeholder'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ placeholder = 'Search', ...props }: SearchBoxProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View>
      <TextBox
        {...props}
        ref={inputRef}
        label="Search"
        placeholder={placeholder}
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, props.value !== '' && styles.filledInput]}
      />
      <View style={[styles.accessory, styles.leading]}>
        <Icon name="search" size={18} colour={colours.secondaryText} />
      </View>
      {props.value !== '' && (
        <View style={[styles.accessory, styles.trailing]}>
          <IconButton
            icon="close-circle"
            label="Clear text"
            colour={colours.secondaryText}
            onPress={clearText}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: sizes.target },
  filledInput: { paddingRight: sizes.target },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leading: { left: 0, pointerEvents: 'none' },
  trailing: { right: 0 },
});
