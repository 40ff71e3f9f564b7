import { StyleSheet } from 'react-native';

/** The few arrangements that nearly every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  floating: { boxShadow: '0 8px 20px rgba(28, 25, 23, 0.2)' },
});
