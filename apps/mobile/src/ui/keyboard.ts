// What a browser's keyboard expects and react-native-web leaves out. Phones do these things by themselves.
import { useIsFocused } from '@react-navigation/native';
import { type KeyboardEvent, type RefObject, useEffect, useRef, useState } from 'react';
import { Platform, type Text, type View } from 'react-native';

const isWeb = Platform.OS === 'web';
const arrowSteps: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function elementOf(node: View | Text | null): HTMLElement | undefined {
  return isWeb && node ? (node as unknown as HTMLElement) : undefined;
}

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: control } = event;
  const radios = [
    ...(control.closest('[role=radiogroup]')?.querySelectorAll<HTMLElement>('[role=radio]') ?? []),
  ];
  const step = arrowSteps[key];
  const target =
    key === ' ' ? control : step && radios[(radios.indexOf(control) + step + radios.length) % radios.length];
  if (!target) return;
  event.preventDefault();
  target.focus();
  target.click();
}

/** Props for a radio or a checkbox: Space chooses it, and the arrows move through a group. */
export const choiceKeys = isWeb ? { onKeyDown } : {};

/** A ref for a title that takes the focus when its screen or sheet opens. It is no control, so it gets no ring. */
export function focusTarget(node: Text | null): void {
  const element = elementOf(node);
  if (!element) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
}

/** A ref for what only a pointer should reach. */
export function neverFocused(node: View | null): void {
  elementOf(node)?.removeAttribute('tabindex');
}

/** Focuses a screen's title when it opens, and on the way back whatever had the focus last. */
export function useScreenFocus(): RefObject<View | null> {
  const screen = useRef<View>(null);
  const last = useRef<HTMLElement>(null);
  const isShown = useIsFocused();
  useEffect(() => {
    const element = elementOf(screen.current);
    if (!element || !isShown) return;
    const note = ({ target }: Event): void => {
      last.current = target as HTMLElement;
    };
    last.current?.focus({ preventScroll: true });
    if (!element.contains(document.activeElement)) element.querySelector('h1')?.focus();
    element.addEventListener('focusin', note);
    return () => element.removeEventListener('focusin', note);
  }, [isShown]);
  return screen;
}

/** Hands the focus back to what opened a sheet. The modal forgets it where a field focuses itself. */
export function useFocusReturn(): void {
  const [opener] = useState(() => (isWeb ? (document.activeElement as HTMLElement | null) : null));
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}
