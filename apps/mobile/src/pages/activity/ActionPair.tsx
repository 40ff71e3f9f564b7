import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type Action } from '../../components/Button';
import { Footer } from '../../components/Screen';

/** A form's two buttons, side by side unless the text is large. */
export function ActionPair({ secondary, primary }: { secondary: Action; primary: Action }): ReactNode {
  const share = { flexGrow: 1, flexBasis: 125 * useWindowDimensions().fontScale };
  return (
    <Footer>
      <View style={styles.pair}>
        <Button {...secondary} variant="soft" style={share} />
        <Button {...primary} style={share} />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 } });
