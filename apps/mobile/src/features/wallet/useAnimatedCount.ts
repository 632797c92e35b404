import { useEffect, useRef, useState } from "react";
import { Easing } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 600;
const easeOut = Easing.out(Easing.cubic);

/** Counts from the previous value to `target`. The first value shows at once. */
export function useAnimatedCount(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [count, setCount] = useState(target);
  const latestCount = useRef(target);

  useEffect(() => {
    const start = latestCount.current;
    if (isMotionReduced || start === target) return;
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function renderFrame(time) {
      startTime ??= time;
      const progress = Math.min(1, (time - startTime) / DURATION_MS);
      latestCount.current = Math.round(start + (target - start) * easeOut(progress));
      setCount(latestCount.current);
      if (latestCount.current !== target) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : count;
}
