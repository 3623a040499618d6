import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Divider } from '../ui/Card';
import { SectionTitle } from '../ui/Section';
import { KeyboardScrollView } from './KeyboardScrollView';
import { ListCell } from './ListCell';
import { BottomClearanceContext } from './Screen';
import { usePullToRefresh } from './usePullToRefresh';

export interface CardSection<Item> {
  key: string;
  title?: string;
  detail?: string;
  /** A section without items is not shown. */
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: 'title'; key: string; title: string; detail?: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface CardListProps<Item> {
  sections: readonly CardSection<Item>[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled, so a row with state of its own needs a `key`. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState?: ReactNode;
  footer?: ReactNode;
  /** Keeps a focused input in the list above the keyboard. It slows rendering, so it is opt-in. */
  hasTextInputs?: boolean;
}

function listEntries<Item>(
  { key, title, detail, items }: CardSection<Item>,
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  const rows = items.map((item, index): ListEntry<Item> => ({
    type: 'row',
    key: `${key}/${getItemKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title === undefined || rows.length === 0
    ? rows
    : [{ type: 'title', key, title, detail }, ...rows];
}

// FlashList's default would scroll a row that is added at the top out of view.
const FIXED_SCROLL_OFFSET = { disabled: true };

const OPENING_DURATION_MS = 600;

/** A virtualised list whose sections look like cards. */
export function CardList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  emptyState,
  footer,
  hasTextInputs = false,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useContext(BottomClearanceContext) - spacing.l;
  // Rows beyond the screen's edge would delay its opening, so they follow it.
  const [hasOpened, setHasOpened] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasOpened(true), OPENING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const entries = useMemo(
    () => sections.flatMap(section => listEntries(section, getItemKey)),
    [sections, getItemKey],
  );

  const renderEntry = useCallback<ListRenderItem<ListEntry<Item>>>(
    ({ item: entry }) =>
      entry.type === 'title' ? (
        <View style={styles.title}>
          <SectionTitle title={entry.title} detail={entry.detail} />
        </View>
      ) : (
        <View
          style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}
        >
          {!entry.isFirst && <Divider />}
          {renderItem(entry.item)}
        </View>
      ),
    [renderItem, styles],
  );

  return (
    <FlashList
      data={entries}
      drawDistance={hasOpened ? undefined : 0}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={emptyState ? <View style={styles.block}>{emptyState}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      refreshControl={usePullToRefresh()}
      renderScrollComponent={hasTextInputs ? KeyboardScrollView : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: spacing.l, paddingBottom }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { paddingHorizontal: spacing.l, paddingBottom: spacing.l, gap: spacing.l },
  title: { paddingHorizontal: spacing.l, paddingBottom: spacing.s },
  row: {
    marginHorizontal: spacing.l,
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.l,
  },
}));
