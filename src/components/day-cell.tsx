import { memo, useLayoutEffect, useRef, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getDayOfMonth, type IsoDate } from "@/domain/dates";
import { formatDate, joinLabelParts } from "@/i18n";
import { createStyleHook, fonts, radius } from "@/theme";
import { AppText, Touchable } from "./ui";

type Props = {
  date: IsoDate;
  /** `checkbox` where several dates can be selected. */
  role: "radio" | "checkbox";
  isToday: boolean;
  isSelected: boolean;
  isDisabled?: boolean;
  /** The spoken equivalent of `children`. */
  spokenDetails?: string;
  onPress: (date: IsoDate) => void;
  /** Absolutely positioned markers, drawn behind the day number. */
  children?: ReactNode;
};

type ButtonProps = Omit<Props, "onPress"> & { onPressRef: RefObject<Props["onPress"]> };

const DayButton = memo(function DayButton({
  date,
  role,
  isToday,
  isSelected,
  isDisabled = false,
  spokenDetails,
  onPressRef,
  children,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const spokenParts = [
    formatDate(t, date, "longWeekdayDayMonth"),
    isToday && t("common.today"),
    spokenDetails,
  ];

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={joinLabelParts(spokenParts)}
      disabled={isDisabled}
      onPress={() => onPressRef.current(date)}
      style={styles.cell}
    >
      {children}
      {(isToday || isSelected) && <View style={[styles.circle, isSelected && styles.selected]} />}
      <AppText
        maxFontSizeMultiplier={1.3}
        style={[styles.number, isSelected && styles.selectedNumber]}
      >
        {getDayOfMonth(date)}
      </AppText>
    </Touchable>
  );
});

/** Passes `onPress` through a ref, so that a new callback does not render every cell again. */
export function DayCell({ onPress, ...buttonProps }: Props): ReactNode {
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  }, [onPress]);

  return <DayButton {...buttonProps} onPressRef={onPressRef} />;
}

const CIRCLE_SIZE = 32;
const CIRCLE_INSET = 3;
const MARKER_ROW_HEIGHT = 8;

const useStyles = createStyleHook(({ colors }) => ({
  cell: {
    flex: 1,
    height: CIRCLE_SIZE + 2 * CIRCLE_INSET + MARKER_ROW_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: MARKER_ROW_HEIGHT,
  },
  circle: {
    position: "absolute",
    top: CIRCLE_INSET,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderWidth: 1.5,
    borderColor: colors.brand,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.brand },
  number: { fontFamily: fonts.bold },
  selectedNumber: { color: colors.onBrand },
}));
