import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { layout } from '../../theme/layout';
import type { WebPageProps } from '../device';

const origins = ['http://*', 'https://*', 'mailto:*', 'tel:*'];

/** The web view would first ask whether an app takes such a link, and since Android 11 the answer is always no. */
function staysInView({ url }: { url: string }): boolean {
  if (!/^(mailto|tel):/.test(url)) return true;
  // With no app for it, the page still shows the address or the number.
  openURL(url).catch(() => undefined);
  return false;
}

export function WebPage({ url, title, onLoad, onError }: WebPageProps): ReactNode {
  return (
    <SafeAreaView edges={['bottom']} style={layout.fill}>
      <WebView
        source={{ uri: url }}
        aria-label={title}
        originWhitelist={origins}
        onShouldStartLoadWithRequest={staysInView}
        onLoad={onLoad}
        onError={onError}
        allowsBackForwardNavigationGestures
      />
    </SafeAreaView>
  );
}
