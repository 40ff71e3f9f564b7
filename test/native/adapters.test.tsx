import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { File } from 'expo-file-system';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { BackHandler, Linking, NativeModules, Platform } from 'react-native';
import { nativeDevice } from '../../apps/mobile/src/infrastructure/native/nativeDevice';
import { fitCamera, picker } from './support/camera';
import { native, network } from './support/nativeHalves';

const { downloads, photoPicker, photoFiles, secrets, WebPage } = nativeDevice;
const contentOf = (uri) => JSON.parse(new File(uri).textSync());

test('the server’s address comes from the build, without its last slash', () => {
  expect(nativeDevice.apiUrl).toBe('https://booklet.example.org');
});

test('tokens are kept where a background sync can read them on a locked phone', async () => {
  await secrets.setItem('tenon.tokens', 'secret');
  expect(native.ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'tenon.tokens', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await secrets.getItem('tenon.tokens')).toBe('secret');
  await secrets.removeItem('tenon.tokens');
  expect(await secrets.getItem('tenon.tokens')).toBeNull();
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 8000, height: 2000 },
    { width: 1600, height: 400 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])('a photo of %j becomes a JPEG of %j, and leaves no original', async (taken, kept) => {
  const original = fitCamera(taken);
  expect(contentOf(await photoPicker.pick('camera'))).toEqual({ ...kept, format: 'jpeg' });
  expect(original.exists).toBe(false);
});

test('the gallery asks for no permission, and closing it gives no photo', async () => {
  fitCamera();
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pick('gallery')).toBeNull();
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera needs its permission, and on Android 9 that of storage too', async () => {
  fitCamera({ granted: false });
  expect(await photoPicker.mayUseCamera()).toBe(false);
  fitCamera();
  expect(await photoPicker.mayUseCamera()).toBe(true);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(28);
  expect(await photoPicker.mayUseCamera()).toBe(Platform.OS === 'ios');
});

test.each([null, { code: 'ERR', message: 'The camera failed' }])(
  'a pending result of %j gives no photo',
  async (result) => {
    fitCamera();
    picker.getPendingResultAsync.mockResolvedValue(result);
    expect(await photoPicker.recover()).toBeNull();
  },
);

test('a photo moves to the documents, uploads from there, can be removed twice, and leaves a copy to show', async () => {
  fitCamera();
  const temporary = await photoPicker.pick('camera');
  await photoFiles.keep('loaf', temporary);

  const uri = 'file:///mock/document/photos/loaf.jpg';
  expect(new File(temporary).exists).toBe(false);
  expect(await photoFiles.uriOf('loaf')).toBe(uri);
  expect(await photoFiles.formPartOf('loaf')).toEqual({ uri, name: 'loaf.jpg', type: 'image/jpeg' });

  await photoFiles.remove('loaf');
  await photoFiles.remove('loaf');
  expect([await photoFiles.uriOf('loaf'), await photoFiles.formPartOf('loaf')]).toEqual([null, null]);
  expect(contentOf(await downloads.uriOf('loaf.jpg')).format).toBe('jpeg');
});

test('the network is reported at once and at each change, until the watch stops', async () => {
  const reports = [];
  const stop = nativeDevice.watchNetwork((online) => reports.push(online));
  await waitFor(() => expect(reports).toEqual([true]));
  network.set(false);
  stop();
  network.set(true);
  expect(reports).toEqual([true, false]);
});

test('the share sheet gets the latest download of a PDF, under its name', async () => {
  await downloads.save('record.pdf', new TextEncoder().encode('1'));
  await nativeDevice.sharePdf(await downloads.save('record.pdf', new TextEncoder().encode('2')));
  const [uri, options] = native.ExpoSharing.shareAsync.mock.lastCall;
  expect([new File(uri).name, contentOf(uri)]).toEqual(['record.pdf', 2]);
  expect(options.mimeType).toBe('application/pdf');
});

test('the background task tells the system whether the sync worked', async () => {
  nativeDevice.syncInBackground(jest.fn().mockResolvedValueOnce(true).mockResolvedValueOnce(false));
  const [name, task] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([await task(), await task()]).toEqual([BackgroundTaskResult.Success, BackgroundTaskResult.Failed]);
});

test('the web view reports a page that loads and one that does not', () => {
  const [onLoad, onError] = [jest.fn(), jest.fn()];
  render(<WebPage url="https://help.example.org" title="Support" onLoad={onLoad} onError={onError} />);
  const view = screen.getByLabelText('Support');
  const event = {
    nativeEvent: { url: 'https://help.example.org' },
    persist() {},
    isDefaultPrevented: () => false,
  };
  expect(view.props.newSource.uri).toBe('https://help.example.org');
  fireEvent(view, 'loadingFinish', event);
  expect(onLoad).toHaveBeenCalled();
  fireEvent(view, 'loadingError', event);
  expect(onError).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('Back returns to the web view’s previous page', () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    render(<WebPage url="https://help.example.org" title="Support" />);
    expect(listen).not.toHaveBeenCalled();
    fireEvent(screen.getByLabelText('Support'), 'loadingStart', { nativeEvent: { canGoBack: true } });
    expect(listen.mock.lastCall[1]()).toBe(true);
  });
}

test('the web view hands the center’s number and e-mail address to the phone', () => {
  render(<WebPage url="https://help.example.org" title="Support" />);
  const links = ['tel:+33123456789', 'https://help.example.org/more', 'mailto:office@example.org'];
  for (const url of links) {
    fireEvent(screen.getByLabelText('Support'), 'shouldStartLoadWithRequest', {
      nativeEvent: { url, lockIdentifier: 1 },
    });
  }
  expect(Linking.openURL.mock.calls.flat()).toEqual([links[0], links[2]]);
  const verdicts = NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.calls;
  expect(verdicts.map(([loads]) => loads)).toEqual([false, true, false]);
});
