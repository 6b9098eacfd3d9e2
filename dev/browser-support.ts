import { Platform, TextInput } from 'react-native';

/** Adapts react-native-web to what the app and its libraries expect from a phone. */
export function prepareBrowser(): void {
  if (Platform.OS !== 'web') return;

  // @gorhom/bottom-sheet calls this when its input blurs; react-native-web has only the older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // Fields draw their own focus border.
  const style = document.createElement('style');
  style.textContent = 'input:focus { outline: none; }';
  document.head.append(style);
}
