import { useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, Pressable, TextInput, View, type TextInputProps } from "react-native";
import { createStyleHook, fonts, spacing, typography, useTheme } from "@/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { useInputStyles } from "./input-styles";

type Props = Omit<TextInputProps, "onFocus" | "onBlur"> & {
  accessibilityLabel: string;
  icon?: IconName;
  /** The unit of a numeric value, shown after it. */
  unit?: string;
  trailingButton?: ReactNode;
  isInvalid?: boolean;
};

// Android ignores a request for the keyboard until the window of a dialog has focus.
const AUTO_FOCUS_DELAY_MS = 250;

export function AppTextInput({
  accessibilityLabel,
  icon,
  unit,
  trailingButton,
  isInvalid = false,
  autoFocus = false,
  style,
  ...inputProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!autoFocus) {
      return;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[inputStyles.content, Boolean(trailingButton) && inputStyles.contentBeforeButton]}
      >
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          ref={inputRef}
          aria-label={accessibilityLabel}
          placeholderTextColor={colors.textSubtle}
          cursorColor={colors.brand}
          // On iOS this colours the caret. On Android it would paint an opaque highlight.
          selectionColor={Platform.select({ ios: colors.brand })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.inputMode === "numeric" && styles.numeric,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {unit ? <AppText tone="neutral">{unit}</AppText> : null}
      </Pressable>
      {trailingButton}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: typography.rowTitle.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  numeric: { fontFamily: fonts.extraBold },
  multiline: { minHeight: 84, textAlignVertical: "top" },
}));
