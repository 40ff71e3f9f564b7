import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlay } from '../../apps/mobile/src/components/Overlay';
import { showToast, ToastHost } from '../../apps/mobile/src/components/toast';

jest.useFakeTimers();

const app = (covered) => (
  <SafeAreaProvider>
    <Overlay title="Reopen" visible={covered} onDismiss={jest.fn()} />
    <ToastHost />
  </SafeAreaProvider>
);

test('a toast shows over a sheet, and stays once the sheet has closed', () => {
  render(app(false));
  act(() => showToast('Draft saved'));
  screen.rerender(app(true));
  act(() => jest.advanceTimersByTime(3_000));

  act(() => showToast('Not saved', 'error'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
  screen.rerender(app(false));
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(7_000));
  expect(screen.queryByText('Not saved')).toBeNull();
});
