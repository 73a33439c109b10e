import { categorySchema, type Category } from '@arena/shared';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import type { Product, Shelf } from '../../rules/shelves';
import { gap, palette } from '../../theme';
import { AppText, FilterPills, Segments, usePullToRefresh } from '..';

const ALL = 'all';
const TAB_NAMES = { all: 'All', food: 'Food', drink: 'Drink', merch: 'Merch' } as const;

type ListEntry = { key: string; heading?: string; product?: Product };
const TABS: ListEntry = { key: 'tabs' };

interface Props {
  shelves: Shelf[];
  header: ReactElement;
  /** Shown when there are no shelves. */
  empty: ReactElement;
  renderProduct: (product: Product) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** The menu under its section headings, with category tabs that stay at the top. */
export function ShelfList({ shelves, header, empty, renderProduct, onRefresh }: Props): ReactNode {
  const list = useRef<FlatList<ListEntry>>(null);
  const scroll = useRef({ offset: 0, headerHeight: 0 });
  const refreshControl = usePullToRefresh(onRefresh);
  const [wanted, setWanted] = useState<{ category: Category | typeof ALL; section: string }>({
    category: ALL,
    section: ALL,
  });

  // A choice that a search has emptied gives way, so that a match is never hidden behind a tab.
  const categories = categorySchema.options.filter((one) => shelves.some((shelf) => shelf.category === one));
  const category = categories.find((one) => one === wanted.category) ?? ALL;
  const inCategory = shelves.filter((shelf) => category === ALL || shelf.category === category);
  const section = inCategory.find(({ title }) => title === wanted.section);
  const entries = (section ? [section] : inCategory).flatMap((shelf): ListEntry[] => [
    { key: shelf.category + shelf.title, heading: shelf.title },
    ...shelf.products.map((product) => ({ key: product.key, product })),
  ]);

  function show(choice: typeof wanted): void {
    setWanted(choice);
    const { offset, headerHeight } = scroll.current;
    list.current?.scrollToOffset({ offset: Math.min(offset, headerHeight), animated: false });
  }

  const tabs = (
    <View style={styles.tabs}>
      {categories.length > 1 && (
        <Segments
          label="Category"
          options={([ALL, ...categories] as const).map((value) => ({ value, label: TAB_NAMES[value] }))}
          value={category}
          onChange={(value) => show({ category: value, section: ALL })}
        />
      )}
      {category !== ALL && inCategory.length > 1 && (
        <FilterPills
          label="Section"
          options={[
            { value: ALL, label: 'Everything' },
            ...inCategory.map(({ title }) => ({ value: title, label: title })),
          ]}
          value={section?.title ?? ALL}
          onChange={(value) => show({ category, section: value })}
        />
      )}
    </View>
  );

  function renderEntry({ heading, product }: ListEntry): ReactElement {
    if (product) return <View style={styles.product}>{renderProduct(product)}</View>;
    if (!heading) return tabs;
    return (
      <AppText variant="label" role="heading" style={styles.heading}>
        {heading}
      </AppText>
    );
  }

  return (
    <FlatList
      ref={list}
      data={[TABS, ...entries]}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) => (scroll.current.headerHeight = nativeEvent.layout.height)}
          style={styles.header}
        >
          {header}
        </View>
      }
      ListFooterComponent={entries.length === 0 ? empty : null}
      stickyHeaderIndices={[1]}
      // Android loses a sticky row that it has clipped.
      removeClippedSubviews={false}
      onScroll={({ nativeEvent }) => (scroll.current.offset = nativeEvent.contentOffset.y)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gap.base, paddingBottom: gap.base },
  header: { gap: 12, paddingTop: gap.base, paddingBottom: gap.hair },
  tabs: {
    gap: gap.hair,
    marginHorizontal: -gap.base,
    paddingHorizontal: gap.base,
    paddingVertical: gap.tight,
    backgroundColor: palette.ground,
  },
  heading: { paddingTop: 12, paddingBottom: gap.tight },
  product: { paddingBottom: gap.tight },
});
