// Gives the browser the few habits of a phone that the app relies on.
import { Dimensions, TextInput } from 'react-native';

// A tap on a control leaves the keyboard up, as under `keyboardShouldPersistTaps`.
document.addEventListener('mousedown', event => {
  const isControl = event.target.closest('button, [role=radio], [role=switch]');
  if (isControl && document.activeElement.matches('input')) {
    event.preventDefault();
  }
});

// A held + selects its count again at each step. react-native-web would end the press at that.
window.addEventListener('select', event => event.stopPropagation(), true);

// A phone runs idle callbacks back to back, once any change has been drawn. Chromium starts one in
// each idle period, which may be 50 ms apart, so they are run from messages instead.
const idleCallbacks = [];
const { port1, port2 } = new MessageChannel();
let framesAwaited = 0;
const wake = () => port2.postMessage(null);
port1.onmessage = () => {
  if (framesAwaited === 0 && idleCallbacks.length > 0) {
    idleCallbacks.shift()();
    wake();
  }
};
window.requestIdleCallback = callback => {
  idleCallbacks.push(callback);
  wake();
};
new MutationObserver(() => {
  framesAwaited++;
  requestAnimationFrame(() =>
    setTimeout(() => {
      framesAwaited--;
      wake();
    }),
  );
}).observe(document.body, {
  subtree: true,
  childList: true,
  characterData: true,
  attributes: true,
});

// React Native's names for three things that the web has under others.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
Object.assign(HTMLInputElement.prototype, {
  setSelection: HTMLInputElement.prototype.setSelectionRange,
});
Object.defineProperty(Event.prototype, 'timestamp', {
  get() {
    return this.timeStamp;
  },
});

// The layout follows the system's text size, which a test can set as `window.fontScale`.
const withFontScale = size => Object.assign(size, { fontScale: window.fontScale ?? 1 });
const { get } = Dimensions;
Dimensions.get = name => withFontScale(get(name));
Dimensions.addEventListener('change', sizes => withFontScale(sizes.window));

// Once the app has turned a list's scrolling off for a drag, the browser mustn't scroll the page.
document.addEventListener(
  'touchmove',
  event => {
    const list = event.target.closest('[data-testid=loss-order]');
    if (list && event.cancelable && getComputedStyle(list).overflowY === 'hidden') {
      event.preventDefault();
    }
  },
  { passive: false },
);
