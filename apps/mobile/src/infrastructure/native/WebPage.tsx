import { openURL } from 'expo-linking';
import { useRef, useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { useAndroidBack } from '../../hooks/useAndroidBack';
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
  const view = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  useAndroidBack(canGoBack, () => view.current?.goBack());
  return (
    <SafeAreaView edges={['bottom']} style={layout.fill}>
      <WebView
        ref={view}
        source={{ uri: url }}
        aria-label={title}
        originWhitelist={origins}
        onShouldStartLoadWithRequest={staysInView}
        onLoad={onLoad}
        onError={onError}
        // The system may end a page while the user is in their mail app, which leaves the view blank.
        onContentProcessDidTerminate={() => view.current?.reload()}
        onRenderProcessGone={onError}
        onNavigationStateChange={(page) => setCanGoBack(page.canGoBack)}
        allowsBackForwardNavigationGestures
      />
    </SafeAreaView>
  );
}
