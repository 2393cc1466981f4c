import { createStyleHook, layout, radius, spacing } from "@/theme";

/** The frame that text inputs and picker inputs share. */
export const useInputStyles = createStyleHook(({ colors, tones }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: layout.inputHeight,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  contentBeforeButton: { paddingRight: 0 },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: tones.red.foreground },
}));
