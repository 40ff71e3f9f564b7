import DateTimePicker from '@react-native-community/datetimepicker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dayIn, dayMoment, monthOf } from '@tenon/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { defineTask } from 'expo-task-manager';
import { AccessibilityInfo, Linking, NativeModules, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Text } from '../../apps/mobile/src/components/Text';
import { downloads } from '../../apps/mobile/src/infrastructure/native/downloads';
import { install, launch } from './support/app';
import { fitCamera, picker } from './support/camera';
import { network } from './support/nativeHalves';

const questions = [
  { id: 'hardest', type: 'text', label: 'What was hardest?', required: true },
  { id: 'start', type: 'date', label: 'Your first day' },
  { id: 'photo', type: 'photo', label: 'Your work' },
];

const press = async (words) => fireEvent.press(await screen.findByText(words));
const activityOn = (server) => [...server.activities.values()][0];

async function type(label, words) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, words));
}

async function openForm(formQuestions = questions) {
  const server = await install(formQuestions);
  launch();
  await press('First month');
  await screen.findByText(formQuestions[0].label, { exact: false });
  return server;
}

/** Ends the app as the system does, with its timers. */
function kill() {
  screen.unmount();
  jest.clearAllTimers();
}

async function pickDate(date) {
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: date.getTime() });
  await press('Choose a date');
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType(DateTimePicker).children[0], 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
  await press('Done');
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('a form filled in offline survives a restart, and the background task sends it', async () => {
  const server = await openForm();
  act(() => network.set(false));
  await type('What was hardest?', 'Getting up at three');
  await pickDate(new Date(2026, 8, 1, 23, 30));
  await screen.findByText(/September/);
  fitCamera();
  await press('Take a photo');
  await screen.findByText('Saved on this phone');
  await waitFor(() => screen.UNSAFE_getByType(Image));
  await press('Saved on this phone');
  const layout = { width: 390, height: 700 };
  fireEvent(screen.UNSAFE_getAllByType(GestureHandlerRootView).at(-1), 'layout', { nativeEvent: { layout } });
  expect(screen.UNSAFE_getAllByType(Image).at(1).props.source).toMatch(/^file:.*\.jpg$/);
  fireEvent.press(screen.getByLabelText('Close'));
  await press('Submit');
  await screen.findByText('Submitted · 1');
  expect(NativeModules.RNCDatePicker.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

  kill();
  launch();
  await screen.findByText('Safe on this phone');
  await waitFor(() => expect(screen.getAllByText('pending sync')).toHaveLength(2));
  expect(activityOn(server).state).toBe('todo');

  kill();
  network.set(true);
  await defineTask.mock.lastCall[1]();
  const { state, answers } = activityOn(server);
  expect({ state, ...answers }).toMatchObject({
    state: 'submitted',
    hardest: 'Getting up at three',
    start: '2026-09-01',
  });
  expect(JSON.parse(server.photos.get(answers.photo).content)).toEqual({
    width: 1200,
    height: 1600,
    format: 'jpeg',
  });
});

test('answers and photo are kept when the system ends the app behind the camera', async () => {
  const server = await openForm();
  act(() => network.set(false));
  await type('What was hardest?', 'The heat');
  fitCamera();
  picker.launchCameraAsync.mockClear().mockReturnValue(new Promise(() => undefined));
  await press('Take a photo');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());

  kill();
  launch();
  await screen.findByText('Your photo was added to “First month”');
  act(() => network.set(true));
  await waitFor(
    () => expect(activityOn(server).answers).toEqual({ hardest: 'The heat', photo: expect.any(String) }),
    { timeout: 5_000, interval: 500 },
  );
});

test('the camera’s permission is asked only for a photo, and a refusal leads to the settings', async () => {
  fitCamera({ granted: false });
  picker.requestCameraPermissionsAsync.mockClear();
  await openForm();
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await press('Take a photo');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('under VoiceOver, which cannot enter the dropdown, a single choice lists its options', async () => {
  await install([{ id: 'shift', type: 'single', label: 'Your shift', options: ['Day', 'Night'] }]);
  const row = await launch().findByText('First month');
  await AccessibilityInfo.isScreenReaderEnabled.withImplementation(
    async () => true,
    async () => {
      fireEvent.press(row);
      await screen.findByText('Your shift');
    },
  );
  await waitFor(() => expect(screen.queryAllByRole('radio')).toHaveLength(Platform.OS === 'ios' ? 2 : 0));
});

test('a draft that could not be stored stays on screen, and is never called saved', async () => {
  await openForm();
  act(() => network.set(false));
  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('The disk is full')),
    async () => {
      await type('What was hardest?', 'The heat');
      await act(async () => fireEvent.press(screen.getByText('Save draft')));
      expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
      expect(screen.queryByText(/Draft saved|saved 1 answer/)).toBeNull();
    },
  );
  expect(screen.getByDisplayValue('The heat')).toBeOnTheScreen();
  await press('Save draft');
  await screen.findByText('Draft saved');
});

test('storage that cannot be read at start is offered again, and nobody is signed out', async () => {
  await install(questions);
  await AsyncStorage.getItem.withImplementation(
    () => Promise.reject(new Error('The database is locked')),
    () => launch().findByText('Tenon can’t read its data'),
  );
  await press('Try again');
  expect(await screen.findByText('First month')).toBeOnTheScreen();
});

test('viewed photos leave the phone with their booklet', async () => {
  const server = await openForm();
  const photo = new File(await downloads.save('loaf.jpg', new Uint8Array(1)));
  expect(photo.exists).toBe(true);
  const removed = [{ entity: 'enrollment', id: activityOn(server).enrollmentId }];
  server.pull = () => ({ cursor: 'later', more: false, reset: false, removed });
  await act(() => defineTask.mock.lastCall[1]());
  expect(screen.getByText('This activity is no longer here')).toBeOnTheScreen();
  expect(photo.exists).toBe(false);
});

test('every screen behind Profile opens with native components', async () => {
  await install(questions);
  launch();
  await press('Profile');
  await press('Tutorial');
  await press('Next');
  expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  await press('Skip');
  for (const [entry, words] of [
    ['Sync now', 'Everything is synced'],
    ['Password and devices', 'Sign out my other devices'],
    ['Request data deletion', 'Send my request'],
  ]) {
    await press(entry);
    expect(await screen.findByText(words)).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Back'));
  }
});

test('a keystroke in a form of 100 questions renders only its own', async () => {
  jest.setSystemTime(new Date('2026-09-15T10:00:00Z'));
  await install(
    Array.from({ length: 100 }, (_, index) => ({
      id: `q${index}`,
      type: 'text',
      label: `Question ${index}`,
    })),
  );
  // The other tabs are drawn by then, and lie under the form.
  await launch().findByText('Sign out', { includeHiddenElements: true }, { timeout: 5_000, interval: 500 });
  await press('First month');
  await type('Question 3', 'a');

  // Every part of every screen has words, and a part that renders gives its words new props.
  const allWords = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
  const before = new Set(allWords());
  await type('Question 3', 'ab');
  const rendered = allWords().filter((props) => !before.has(props));
  expect(rendered.map(({ children }) => [children].flat()[0])).toEqual(['Question 3']);
});

test('a month that was drawn ahead takes a choice once it shows', async () => {
  await install(questions);
  fireEvent.press(await launch().findByRole('tab', { name: 'Calendar' }));
  fireEvent.press(await screen.findByLabelText('Next month'));

  const next = dayMoment(monthOf(dayIn('Europe/Paris', new Date()), 1)).format('MMMM');
  const fifteenth = new RegExp(`15 ${next}|${next} 15`);
  fireEvent.press(screen.getByLabelText(fifteenth));
  expect(await screen.findByRole('heading', { name: fifteenth })).toBeOnTheScreen();
});
