import { renderHook } from '@testing-library/react-native';
import { useStackOptions } from '../../src/components/shell/useStackOptions.js';
import { ThemeProvider } from '../../src/theme/ThemeProvider.js';

const TABS = { key: 'tabs', name: '(tabs)' };
const SHEET = { key: 'sheet', name: '(sheets)/check-in' };
const SCREEN = { key: 'screen', name: 'recap' };

function getPresentation(route, routes) {
  const { result } = renderHook(useStackOptions, { wrapper: ThemeProvider });
  return result.current({ route, navigation: { getState: () => ({ routes }) } }).presentation;
}

test('a screen above a sheet is contained, so that the lock covers it', () => {
  expect(getPresentation(SCREEN, [TABS, SHEET, SCREEN])).toBe('containedModal');
});

test('a screen below a sheet stays a card', () => {
  expect(getPresentation(SCREEN, [TABS, SCREEN, SHEET])).toBe('card');
});
