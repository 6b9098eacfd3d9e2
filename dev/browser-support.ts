import { Platform, TextInput } from 'react-native';

/** Adapts react-native-web to what the app and its libraries expect from a phone. */
export function prepareBrowser(): void {
  if (Platform.OS !== 'web') return;

  // @gorhom/bottom-sheet calls this when its input blurs; react-native-web has only the older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A browser scrolls even a clipped container to a focused input, which displaces an opening sheet.
  const { focus } = HTMLInputElement.prototype;
  HTMLInputElement.prototype.focus = function focusWithoutScroll(): void {
    focus.call(this, { preventScroll: true });
  };

  // Fields draw their own focus border, and the arrow of a picker needs an inset.
  const style = document.createElement('style');
  style.textContent =
    'input:focus { outline: none; } select { border-right: 10px solid transparent !important; }';
  document.head.append(style);
}
