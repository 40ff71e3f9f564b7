import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useIsVoiceOverOn(): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const watch = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => watch.remove();
  }, []);
  return on;
}

/** iOS has no live regions, so words that appear away from the focus have to be spoken. */
export function useVoiceOverAlert(words: string | false): void {
  useEffect(() => {
    if (words && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
