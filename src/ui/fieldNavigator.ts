import { createContext, createRef } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';

/** Leaves room above a revealed input for its label and for a toast. */
const REVEAL_OFFSET = 120;

/** Moves the focus and the scroll position among the inputs of one scrolling column. */
export function createFieldNavigator() {
  const scrollViewRef = createRef<ScrollView>();
  const contentRef = createRef<View>();
  const inputs = new Set<TextInput>();

  function locateInput(input: TextInput): Promise<{ input: TextInput; x: number; y: number }> {
    return new Promise((resolve) => {
      const content = contentRef.current;
      if (content) input.measureLayout(content, (x, y) => resolve({ input, x, y }));
    });
  }

  /** Scrolls `input` near the top, clear of the keyboard. */
  async function revealInput(input: TextInput) {
    const { y } = await locateInput(input);
    scrollViewRef.current?.scrollTo({ y: Math.max(y - REVEAL_OFFSET, 0) });
  }

  async function revealFocusedInput() {
    const focused = [...inputs].find((input) => input.isFocused());
    if (focused) await revealInput(focused);
  }

  /** Focuses the input that follows `current` on screen, or closes the keyboard after the last. */
  async function focusNextInput(current: TextInput) {
    const located = await Promise.all([...inputs].map(locateInput));
    const ordered = located.sort((a, b) => a.y - b.y || a.x - b.x).map(({ input }) => input);
    const next = ordered[ordered.indexOf(current) + 1];
    if (!next) return current.blur();
    next.focus();
    await revealInput(next);
  }

  /** Returns the function that unregisters `input`. */
  function registerInput(input: TextInput): () => void {
    inputs.add(input);
    return () => inputs.delete(input);
  }

  return {
    scrollViewRef,
    contentRef,
    registerInput,
    revealInput,
    revealFocusedInput,
    focusNextInput,
  };
}

export const FieldNavigatorContext = createContext<ReturnType<typeof createFieldNavigator> | null>(
  null,
);
