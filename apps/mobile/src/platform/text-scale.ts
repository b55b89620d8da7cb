import { type TextProps, useWindowDimensions } from 'react-native';

/** The reader's text size, as a multiple of the usual one. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** Props that let text of this usual size grow so many times and no further. */
export function growAtMost(_points: number, times: number): TextProps {
  return { maxFontSizeMultiplier: times };
}
