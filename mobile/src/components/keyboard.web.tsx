// A browser resizes the page and scrolls to the focused field by itself.
export { Fragment as KeyboardRoot } from 'react';
export { View as KeyboardInsetView, ScrollView as KeyboardScrollView } from 'react-native';
