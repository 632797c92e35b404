import { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

interface PulseOptions {
  minOpacity: number;
  /** The time from `minOpacity` to full opacity. */
  durationMs: number;
  delayMs?: number;
}

/** A style for `Animated.View`. A CSS animation runs no JavaScript per frame. */
export function usePulseAnimation(
  options: PulseOptions
): CSSAnimationProperties & { opacity: number } {
  const { minOpacity, durationMs, delayMs = 0 } = options;
  if (useReducedMotion()) return { opacity: 1, animationName: "none" };
  return {
    opacity: minOpacity,
    animationName: { from: { opacity: minOpacity }, to: { opacity: 1 } },
    animationDuration: durationMs,
    animationDelay: delayMs,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
    animationTimingFunction: "ease-in-out"
  };
}
