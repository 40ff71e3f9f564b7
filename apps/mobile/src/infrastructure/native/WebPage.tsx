import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../device';

export function WebPage({ url, title, onLoad, onError }: WebPageProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      onLoad={onLoad}
      onError={onError}
      allowsBackForwardNavigationGestures
    />
  );
}
