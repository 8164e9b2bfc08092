// Gives the browser the few habits of a phone that the app relies on.
import { TextInput } from 'react-native';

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

// A list doesn't start to scroll under a row that has been held until it lifts.
document.addEventListener(
  'touchmove',
  event => event.target.closest('[data-testid^=drag-]') && event.preventDefault(),
  { passive: false },
);
