import { useWindowDimensions, type FlexStyle } from 'react-native';

/** For the items of a wrapping row: side by side at this width, and one under the other when the text is large. */
export function useColumn(width: number): Pick<FlexStyle, 'flexGrow' | 'flexShrink' | 'width'> {
  return { flexGrow: 1, flexShrink: 1, width: width * useWindowDimensions().fontScale };
}
