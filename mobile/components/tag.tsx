import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone, TONES, usePalette } from '@/theme';
import { AppText } from './app-text';

/** A status in a word or two. */
export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[ground] }]}>
      <AppText variant="caption" colour={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACE.s, paddingVertical: 3, borderRadius: RADIUS.pill },
  label: { fontWeight: '600' },
});
