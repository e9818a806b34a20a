import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import fc from 'fast-check';
import { AccessibilityInfo, Dimensions, Modal } from 'react-native';
import { anyParameter } from '../support/arbitraries';
import { sampleData, storedAs } from '../support/personalData';

// The phone's own components and library entries, which the web build never runs.

// The first test also compiles the app.
jest.setTimeout(600_000);

const routes = readdirSync('app')
  .filter((file) => /^[a-z]/.test(file) && !/^(index|welcome)/.test(file))
  .map((file) => `/${file.replace('.tsx', '')}`);

async function open(initialUrl) {
  await AsyncStorage.multiSet(Object.entries(storedAs(sampleData)));
  renderRouter('./app', { initialUrl });
  await screen.findByTestId('title', {}, { timeout: 30_000 });
  await settle();
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function tap(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await settle();
}

let errors;
beforeEach(() => {
  errors = jest.spyOn(console, 'error').mockClear();
});
afterEach(() => expect(errors).not.toHaveBeenCalled());

const NAMES = 'country currency tool from to amount indicator startYear budget price cost people'.split(' ');
const anyParams = fc.dictionary(fc.constantFrom(...NAMES), anyParameter, { minKeys: 8 });

test.each([...routes, '/countries/DE'])('%s renders, whatever its link holds', async (pathname) => {
  await open(pathname);
  for (const params of fc.sample(anyParams, 4)) {
    expect(screen.queryByTestId('crashed')).toBeNull();
    act(() => router.replace({ pathname, params }));
    await settle();
  }
  expect(screen.queryByTestId('crashed')).toBeNull();
  expect(screen).toHavePathname(pathname);
});

test('Android’s back button closes a sheet, and leaves its screen in place', async () => {
  await open('/');
  await tap('tool-debts');
  await tap('add-entry');
  // While a modal shows, Android gives the button to it and not to the navigator.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByTestId('sheet')).toBeNull();
  expect(screen).toHavePathname('/debts');
});

test('a screen reader hears the result once, when typing pauses', async () => {
  await open('/loan');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  for (const text of ['1', '100', '100000'])
    fireEvent.changeText(screen.getByTestId('field-principal'), text);
  await settle();
  expect(announce.mock.calls).toEqual([['Monthly payment: €527.84']]);
});

describe('rotating from landscape to a narrow portrait window', () => {
  const defaultWindow = Dimensions.get('window');

  function setWindowSize({ width, height }) {
    act(() => Dimensions.set({ window: { ...defaultWindow, width, height, fontScale: 1 } }));
  }

  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  test('keeps the target currency picker open', async () => {
    setWindowSize({ width: 568, height: 320 });
    await open('/converter');
    await tap('select-to');

    setWindowSize({ width: 320, height: 568 });

    // DropDownPicker applies `display: 'none'` to its trigger only, but queries apply it to all descendants.
    expect(screen.getByTestId('currency-search', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
