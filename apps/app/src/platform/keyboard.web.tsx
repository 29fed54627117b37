import { ScrollView, View } from 'react-native';

/** A browser keeps the focused field clear of its keyboard by itself. */
export const AboveKeyboard = View;
export const FormScroll = ScrollView;
