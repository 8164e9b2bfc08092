// Gives the browser the few habits of a phone that the app relies on.
import { Dimensions, TextInput } from 'react-native';

// A tap on a control leaves the keyboard up, as under `keyboardShouldPersistTaps`.
document.addEventListener('mousedown', event => {
  const isControl = event.target.closest('button, [role=radio], [role=switch]');
  if (isControl && document.activeElement.matches('input')) {
    event.preventDefault();
  }
});

// React Native's names for two things that the web has under others.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
Object.assign(HTMLInputElement.prototype, {
  setSelection: HTMLInputElement.prototype.setSelectionRange,
});

// The layout follows the system's text size, which a test can set as `window.fontScale`.
const withFontScale = size => Object.assign(size, { fontScale: window.fontScale ?? 1 });
const { get } = Dimensions;
Dimensions.get = name => withFontScale(get(name));
Dimensions.addEventListener('change', sizes => withFontScale(sizes.window));

// A list doesn't start to scroll under a row that has been held until it lifts.
document.addEventListener(
  'touchmove',
  event => event.target.closest('[data-testid^=drag-]') && event.preventDefault(),
  { passive: false },
);
