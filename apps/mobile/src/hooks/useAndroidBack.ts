import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For steps that share a screen, which Android's Back would otherwise leave altogether. */
export function useAndroidBack(canStepBack: boolean, stepBack: () => void): void {
  const onBack = useEffectEvent(stepBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !canStepBack) return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    }).remove;
  }, [canStepBack]);
}
