import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { layout } from "@/theme";
import { EmptyState, FLOATING_BUTTON_CLEARANCE } from "./ui";

type Props<Item> = Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "getItemType"
> & {
  /** The list scrolls to its top when this value changes. */
  scrollResetKey: string;
  noResultsMessage: string;
};

const DRAW_DISTANCE = 200;
// The default keeps the visible rows still, which would hide a new item above them.
const CONTENT_POSITION_OPTIONS = { disabled: true };

/** A virtualized list below a `SearchInput`. */
export function SearchResultList<Item>({
  scrollResetKey,
  noResultsMessage,
  ...listProps
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t("common.noResults")}
          message={noResultsMessage}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenMargin, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
