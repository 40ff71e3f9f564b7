// Both are about props that are right on a phone: react-native-progress's ring, and every animation of Paper's.
const onlyInBrowsers = [/non-boolean attribute.* collapsable/s, /`useNativeDriver` is not supported/];

/** React Native's `LogBox.ignoreLogs` does nothing in a browser. */
export function ignoreLibraryWarnings(): void {
  for (const level of ['warn', 'error'] as const) {
    const log = console[level];
    console[level] = (...parts: unknown[]) => {
      const text = parts.filter((part) => typeof part === 'string').join(' ');
      if (!onlyInBrowsers.some((warning) => warning.test(text))) log(...parts);
    };
  }
}
