import type { ReactNode } from "react";
import { StyleSheet, TextInput } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { fonts } from "@/theme";
import type { Entrance } from "../entrance";
import { useSlideLayout } from "../hooks/use-slide-layout";

type Props = { value: number; color: string; entrance: Entrance };

// Manrope's metrics, as fractions of the font size.
const DIGIT_WIDTH_EM = 0.66;
const LINE_HEIGHT_EM = 1.4;
const EXCESS_LEADING_EM = 0.19;

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** A read-only input: unlike that of a `Text`, its content is a prop that the UI thread can set. */
export function CountUpNumber({ value, color, entrance }: Props): ReactNode {
  const { pictureSize, numberFontSize } = useSlideLayout();
  const digitCount = String(value).length;
  const fontSize = Math.min(numberFontSize, pictureSize.width / (digitCount * DIGIT_WIDTH_EM));
  const animatedProps = useAnimatedProps(() => {
    const text = String(Math.ceil(value * entrance.get()));
    return { text, defaultValue: text };
  });

  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      allowFontScaling={false}
      animatedProps={animatedProps}
      style={[
        styles.number,
        {
          color,
          fontSize,
          height: fontSize * LINE_HEIGHT_EM,
          marginVertical: -fontSize * EXCESS_LEADING_EM,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  number: { padding: 0, fontFamily: fonts.extraBold, letterSpacing: -3, pointerEvents: "none" },
});
