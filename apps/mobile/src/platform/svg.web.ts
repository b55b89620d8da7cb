// A browser draws SVG by itself, which keeps react-native-svg out of the first load.
import { createElement, type ReactNode } from 'react';

interface ShapeProps {
  testID?: string;
}

function element(tag: keyof SVGElementTagNameMap): (props: ShapeProps) => ReactNode {
  return ({ testID, ...props }) => createElement(tag, { 'data-testid': testID, ...props });
}

export const G = element('g');
export const Path = element('path');
export const Svg = element('svg');
