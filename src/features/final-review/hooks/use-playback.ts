import { useCallback, useState } from "react";
import { useIsAppActive } from "@/hooks/use-is-app-active";
import { useIsAnimated } from "./use-is-animated";

export type Playback = {
  slideIndex: number;
  slideCount: number;
  isLastSlide: boolean;
  /** When `false`, the slides are still and advance only by button. */
  isAnimated: boolean;
  /** The state of the pause button. */
  isPaused: boolean;
  /** Whether the time until the next slide is elapsing. */
  isTimerRunning: boolean;
  showPreviousSlide: () => void;
  showNextSlide: () => void;
  togglePause: () => void;
  startHold: () => void;
  endHold: () => void;
};

export function usePlayback(slideCount: number): Playback {
  const isAnimated = useIsAnimated();
  const isAppActive = useIsAppActive();
  const [slideIndex, setSlideIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [isHeld, setIsHeld] = useState(false);

  // A tap that coincides with the end of the timer sets the same index, so no slide is skipped.
  const nextIndex = Math.min(slideIndex + 1, slideCount - 1);
  const showNextSlide = useCallback(() => setSlideIndex(nextIndex), [nextIndex]);

  return {
    slideIndex,
    slideCount,
    isLastSlide: slideIndex === slideCount - 1,
    isAnimated,
    isPaused,
    isTimerRunning: isAppActive && !isPaused && !isHeld,
    showPreviousSlide: () => setSlideIndex(Math.max(slideIndex - 1, 0)),
    showNextSlide,
    togglePause: () => setIsPaused(!isPaused),
    startHold: () => setIsHeld(true),
    endHold: () => setIsHeld(false),
  };
}
