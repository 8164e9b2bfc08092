import { screen } from '@testing-library/react-native';

/** What a part of the screen says, with its pieces of text set apart. */
export function textOf(element) {
  if (typeof element === 'string') {
    return element.replace(/\u00a0/g, ' ');
  }
  const isHidden = element.props['aria-hidden'];
  const parts = isHidden ? [] : element.children.map(textOf).filter(Boolean);
  return parts.join(element.type === 'Text' ? '' : ' | ');
}

export const read = testID => textOf(screen.getByTestId(testID));
export const readAll = testID => screen.queryAllByTestId(testID).map(textOf);
