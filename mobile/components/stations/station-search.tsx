import { type ReactElement, useState } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE, TYPE, usePalette } from '@/theme';
import { IconButton } from '../button';
import { Icon } from '../icon';

interface Props {
  busy: boolean;
  /** Called with an empty text once the field is cleared. */
  onSearch: (text: string) => void;
}

export function StationSearch({ busy, onSearch }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [text, setText] = useState('');
  const change = (typed: string): void => {
    setText(typed);
    if (typed === '') onSearch('');
  };
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label="Search stations"
        placeholder="Town, street or brand"
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={change}
        onSubmitEditing={() => onSearch(text)}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={100}
        style={[styles.input, text !== '' && styles.beforeClear]}
      />
      <View pointerEvents="none" style={styles.start}>
        {busy ? (
          <ActivityIndicator aria-label="Searching" color={palette.text} />
        ) : (
          <Icon name="search" size={20} colour="muted" />
        )}
      </View>
      {text !== '' && (
        <View style={styles.end}>
          <IconButton icon="close-circle" label="Clear search" onPress={() => change('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { flex: 1, justifyContent: 'center' },
  input: {
    ...TYPE.body,
    minHeight: TOUCH_SIZE,
    paddingLeft: 42,
    paddingRight: SPACE.s,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text,
  },
  beforeClear: { paddingRight: TOUCH_SIZE },
  start: { position: 'absolute', left: SPACE.m + 2 },
  end: { position: 'absolute', right: 0 },
}));
