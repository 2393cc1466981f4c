import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { createStyleHook, spacing, useTheme } from "@/theme";
import { AppText, Icon, Touchable } from "./ui";

type Props = {
  itemId: string;
  /** Names the item in the accessible label of the Delete button. */
  itemLabel: string;
  onDelete: () => void;
  children: ReactNode;
};

/** Reveals a Delete button when its content is swiped to the left. */
export function SwipeToDelete({ itemId, itemLabel, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  // FlashList recycles rows, so an open row must close when it receives another item.
  useLayoutEffect(() => {
    if (openItemId !== null && openItemId !== itemId) {
      swipeableRef.current?.close();
    }
  }, [itemId, openItemId]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
      onSwipeableWillClose={() => setOpenItemId(null)}
      renderRightActions={() => (
        <Touchable
          aria-label={t("common.deleteItem", { item: itemLabel })}
          onPress={onDelete}
          style={styles.action}
        >
          <Icon name="trash" color={colors.onBrand} />
          <AppText variant="label" color={colors.onBrand}>
            {t("common.delete")}
          </AppText>
        </Touchable>
      )}
    >
      <View style={openItemId === itemId && styles.openContent}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  // A tap on an open row closes it and does not press its content.
  openContent: { pointerEvents: "box-only" },
  action: {
    minWidth: 80,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    backgroundColor: tones.red.foreground,
  },
}));
