import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  Activity,
  createContext,
  type ReactElement,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Unloaded } from './States';

interface PagedListProps<Row> extends FlashListProps<Row> {
  query: UseInfiniteQueryResult<unknown>;
  empty: ReactElement;
  /** What is listed, such as a search. The list goes back to its top when this changes. */
  topic?: string;
}

const ROWS_PER_FRAME = 2;
const FRAMES_TO_FILL = 9;

/**
 * FlashList lays out its whole first screen in one go, which freezes a slow phone. This hands it the
 * first rows a few at a time, and then the rest.
 */
function useGradually<Row>(rows: readonly Row[] | null | undefined, columns = 1) {
  const [frames, setFrames] = useState(0);
  const limit = frames < FRAMES_TO_FILL ? frames * Math.max(ROWS_PER_FRAME, columns) : Infinity;
  const isFilling = (rows?.length ?? 0) > limit;
  useEffect(() => {
    if (!isFilling) return;
    const frame = requestAnimationFrame(() => setFrames(frames + 1));
    return () => cancelAnimationFrame(frame);
  }, [isFilling, frames]);
  const shown = useMemo(() => (isFilling ? rows?.slice(0, limit) : rows), [rows, isFilling, limit]);
  return { shown, isFilling };
}

const RowCount = createContext({ current: 0 });

/** A row's size can arrive after the list has shrunk, and FlashList 2.0 throws if the row is gone. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const rowCount = use(RowCount);
  return <View {...props} onLayout={(event) => index < rowCount.current && onLayout?.(event)} />;
}

/**
 * A browser gives a covered screen no size, so FlashList would find room for every row there is.
 * New rows wait until its effects are back on: without them it crashes on a list that has shrunk.
 */
function AsleepWhileCovered({ children }: { children: ReactElement }) {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  const lastSeen = useRef<ReactElement>(undefined);
  const [isAwake, setAwake] = useState(!isCovered);
  useEffect(() => setAwake(!isCovered), [isCovered]);
  if (isAwake && !isCovered) lastSeen.current = children;
  return <Activity mode={isCovered ? 'hidden' : 'visible'}>{lastSeen.current}</Activity>;
}

/** A list that loads on as it is scrolled, refreshes when pulled, and has every in-between state. */
export function PagedList<Row>({ query, empty, topic, data, ...props }: PagedListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const [pulled, setPulled] = useState(false);
  /** How many rows there were when the end was last reached. */
  const [wantedPast, setWantedPast] = useState<number>();
  const { hasNextPage, fetchStatus, error, isPaused, fetchNextPage } = query;
  const length = data?.length ?? 0;
  const { shown, isFilling } = useGradually(data, props.numColumns);

  // The end may be reached while a refresh is running, so the wish is kept until it can be met.
  useEffect(() => {
    if (wantedPast !== length || !hasNextPage || fetchStatus !== 'idle' || error) return;
    void fetchNextPage();
  }, [wantedPast, length, hasNextPage, fetchStatus, error, fetchNextPage]);

  useEffect(() => {
    if (topic === undefined) return;
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
    setWantedPast(undefined);
  }, [topic]);

  function refresh(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  // The last search's rows stand in while the next loads, but must not pass for its answer.
  const isUnloaded = !query.data || (query.isPlaceholderData && isPaused);
  const rows = isUnloaded && query.isPlaceholderData ? undefined : shown;
  const rowCount = useRef(0);
  rowCount.current = rows?.length ?? 0;
  return (
    <AsleepWhileCovered>
      <RowCount value={rowCount}>
        <FlashList
          ref={list}
          data={rows}
          CellRendererComponent={Cell}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => isFilling || setWantedPast(length)}
          onEndReachedThreshold={1}
          onRefresh={refresh}
          refreshing={pulled && !isPaused}
          ListEmptyComponent={isFilling ? null : isUnloaded ? <Unloaded query={query} /> : empty}
          ListFooterComponent={
            hasNextPage && !isFilling ? (
              <Unloaded query={{ error, isPaused, refetch: fetchNextPage }} />
            ) : null
          }
          {...props}
        />
      </RowCount>
    </AsleepWhileCovered>
  );
}
