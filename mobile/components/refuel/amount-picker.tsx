import { PREPAY_MAX_CENTS, PREPAY_MIN_CENTS, PREPAY_PRESETS_CENTS } from '@petrol/contract';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatWholeEuros, parsePrepay } from '@/rules/prepay-amount';
import { SPACE } from '@/theme';
import { Chip } from '../chip';
import { Field } from '../field';

const isPreset = (cents: number | undefined): boolean =>
  PREPAY_PRESETS_CENTS.some((preset) => preset === cents);

interface Props {
  /** Whole euros, as a preset gave them or as they were typed. */
  text: string;
  onChange: (text: string) => void;
  disabled: boolean;
}

export function AmountPicker({ text, onChange, disabled }: Props): ReactElement {
  const { cents, error } = parsePrepay(text);
  const [typing, setTyping] = useState(!isPreset(cents));

  function choosePreset(preset: number): void {
    Keyboard.dismiss();
    setTyping(false);
    onChange(String(preset / 100));
  }

  function type(typed: string): void {
    setTyping(true);
    onChange(typed);
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Limit" style={styles.presets}>
        {PREPAY_PRESETS_CENTS.map((preset) => (
          <Chip
            key={preset}
            label={`${preset === PREPAY_MAX_CENTS ? 'Full ' : ''}${formatWholeEuros(preset)}`}
            selected={!typing && preset === cents}
            disabled={disabled}
            onPress={() => choosePreset(preset)}
            style={styles.preset}
          />
        ))}
      </View>
      <Field
        label="Other amount"
        placeholder={`${formatWholeEuros(PREPAY_MIN_CENTS)} to ${formatWholeEuros(PREPAY_MAX_CENTS)}, in whole euros`}
        value={typing ? text : ''}
        onChangeText={type}
        error={error}
        readOnly={disabled}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={12}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.m },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  preset: { flexGrow: 1, minHeight: 52, paddingHorizontal: SPACE.s },
});
