import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { BackHandler, Platform } from 'react-native';
import { launch } from './support/app';

jest.mock('expo-linking', () => {
  const useLinkingURL = jest.fn();
  return {
    ...jest.requireActual('expo-linking'),
    useLinkingURL,
    clearInitialURL: () => useLinkingURL.mockReturnValue(null),
  };
});
jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.clearAllTimers());

test.each([
  ['invitation', 'Invitation code'],
  ['reset', 'Code'],
])('the link of an e-mailed %s fills in its form, once', async (purpose, label) => {
  useLinkingURL.mockReturnValue(`tenon://${purpose}?email=lea%2Bcfa%40example.org&code=K7QM-4XAB`);
  launch();
  expect(await screen.findByDisplayValue('lea+cfa@example.org')).toHaveAccessibleName('E-mail');
  expect(screen.getByLabelText(label)).toHaveDisplayValue('K7QM-4XAB');
  expect(useLinkingURL()).toBeNull();
});

if (Platform.OS === 'android') {
  test('Back returns to the first step, and does not leave the app', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    launch();
    fireEvent.press(await screen.findByText('I already have an account'));
    const [, pressBack] = listen.mock.lastCall;
    act(() => expect(pressBack()).toBe(true));
    expect(screen.getByText('You’re invited')).toBeOnTheScreen();
  });
}
