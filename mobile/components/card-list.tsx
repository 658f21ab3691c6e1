import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE, usePalette } from '@/theme';
import { Card } from './card';
import { useBottomClearance } from './screen';
import { Touchable } from './touchable';

interface Props<Item> extends Pick<FlashListProps<Item>, 'keyExtractor' | 'getItemType'> {
  items: Item[];
  render: (item: Item) => ReactElement;
  /** Shown in place of the list while it has no items. */
  empty: ReactNode;
  /** More room under the last item, for something that floats there. */
  covered?: number;
}

/** A long list that fills a screen and ends clear of the tab bar. */
export function CardList<Item>({ items, render, empty, covered = 0, ...list }: Props<Item>): ReactElement {
  const padding = {
    paddingHorizontal: SPACE.margin,
    paddingTop: SPACE.xs,
    paddingBottom: useBottomClearance() + covered,
  };
  if (items.length === 0)
    return <ScrollView contentContainerStyle={[padding, styles.grown]}>{empty}</ScrollView>;
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{render(item)}</View>}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Left on, a new first row or a new order would scroll the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...list}
    />
  );
}

export function CardButton({
  onPress,
  faded,
  children,
}: {
  onPress: () => void;
  faded?: boolean;
  children: ReactNode;
}): ReactElement {
  const { sunken } = usePalette();
  return (
    <Touchable onPress={onPress}>
      <Card style={[styles.card, faded && { backgroundColor: sunken, boxShadow: [] }]}>{children}</Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  item: { paddingBottom: SPACE.m },
  card: { gap: SPACE.s },
});
