import { useState, type ComponentType, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { PickerProps } from "@/services/app-services";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { useInputStyles } from "./input-styles";
import { Touchable } from "./touchable";

type Props = {
  Picker: ComponentType<PickerProps>;
  label: string;
  icon: IconName;
  /** The value at which the picker opens. */
  value: string;
  text: string;
  isPlaceholder?: boolean;
  isInvalid?: boolean;
  trailingButton?: ReactNode;
  onChange: (value: string) => void;
};

/** An input that shows `text` and opens `Picker` when pressed. */
export function PickerInput({
  Picker,
  label,
  icon,
  value,
  text,
  isPlaceholder = false,
  isInvalid = false,
  trailingButton,
  onChange,
}: Props): ReactNode {
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <View style={[inputStyles.frame, isInvalid && inputStyles.invalid]}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        style={[inputStyles.content, Boolean(trailingButton) && inputStyles.contentBeforeButton]}
      >
        <Icon name={icon} size={18} />
        <AppText
          variant={isPlaceholder ? "body" : "rowTitle"}
          tone={isPlaceholder ? "neutral" : undefined}
          style={styles.text}
        >
          {text}
        </AppText>
      </Touchable>
      {trailingButton}
      {isOpen && (
        <Picker
          title={label}
          value={value}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
