/**
 * When a tap replaces what is under the finger (a screen, a sheet, a deleted row), the second half of a double
 * tap would land on a control that the user has not seen, such as "+1". The guard covers that one spot for a
 * moment. Repeated taps on one control, and taps anywhere else, are never affected.
 */
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;
const GUARD_RADIUS = 40;

type Point = { x: number; y: number };

type GuardActions = { recordTouch(event: GestureResponderEvent): false; activate(): void };

const GuardActionsContext = createContext<GuardActions>({ recordTouch: () => false, activate() {} });
const GuardedPointContext = createContext<Point | null>(null);

export function DoubleTapGuardProvider({ children }: { children: ReactNode }): ReactElement {
  const lastTouchRef = useRef<Point | null>(null);
  const [guardedPoint, setGuardedPoint] = useState<Point | null>(null);
  const actions = useMemo<GuardActions>(
    () => ({
      recordTouch({ nativeEvent }) {
        lastTouchRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        return false;
      },
      activate: () => setGuardedPoint(lastTouchRef.current),
    }),
    [],
  );

  useEffect(() => {
    if (!guardedPoint) return;
    const timer = setTimeout(() => setGuardedPoint(null), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [guardedPoint]);

  return (
    <GuardActionsContext value={actions}>
      <GuardedPointContext value={guardedPoint}>
        <DoubleTapGuardArea>{children}</DoubleTapGuardArea>
      </GuardedPointContext>
    </GuardActionsContext>
  );
}

/** Fills a window and draws the guard in it. A modal is a window of its own, so it needs its own area. */
export function DoubleTapGuardArea({ children }: { children: ReactNode }): ReactElement {
  const { recordTouch } = use(GuardActionsContext);
  const point = use(GuardedPointContext);

  return (
    <View style={styles.area} onStartShouldSetResponderCapture={recordTouch}>
      {children}
      {point && (
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          style={[styles.guard, { left: point.x - GUARD_RADIUS, top: point.y - GUARD_RADIUS }]}
        />
      )}
    </View>
  );
}

/** Returns the function that guards the point of the last touch. */
export function useActivateDoubleTapGuard(): () => void {
  return use(GuardActionsContext).activate;
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  guard: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
