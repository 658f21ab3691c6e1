import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  /** Short things side by side, which wrap under large text. */
  flow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
  },
  /** The lines of text that take a row's spare width. */
  words: { flex: 1, gap: 2 },
});
