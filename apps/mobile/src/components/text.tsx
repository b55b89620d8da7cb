import { clsx } from 'clsx';
import { Children, createContext, isValidElement, type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';
import { growAtMost } from '@/platform/text-scale';
import { Locale } from './locale';
import { type Tone, textTones } from './tone';

/** Each size's class, and its points at the usual text setting. */
const sizes = {
  xs: ['text-xs', 12],
  sm: ['text-sm', 14],
  base: ['text-base', 16],
  lg: ['text-lg', 18],
  xl: ['text-xl', 20],
  '2xl': ['text-2xl', 24],
  '3xl': ['text-3xl', 30],
  '4xl': ['text-4xl', 36],
  '6xl': ['text-6xl', 60],
  /** For a size that is measured, and given in `style`. */
  none: ['', 0],
} as const;

/** Of every character in the plain face, in ems. */
export const CHARACTER_WIDTH = 0.6;

/** For text in a bar that never scrolls away, which would otherwise crowd out the screen. */
export const BAR_GROWTH = 1.3;
/** Headings and figures start large, so they grow less than the copy around them. */
export const DISPLAY_GROWTH = 1.5;

/** How many times the text inside may grow with the reader's setting. Null is no limit. */
export const TextGrowth = createContext<number | null>(null);

/** Colour and size are props, so `className` is left for layout and never has to override. */
interface StyledTextProps extends TextProps {
  tone?: Tone;
  size?: keyof typeof sizes;
}

/**
 * A browser that translates the page replaces its text nodes. React can then still set an element's
 * whole text, but would go on changing a part of it that is no longer shown.
 */
function asWholeTexts(children: ReactNode): ReactNode {
  const parts = Children.toArray(children);
  if (!parts.some(isValidElement)) return parts.join('');
  return Children.map(parts, (part) => (isValidElement(part) ? part : <Text>{part}</Text>));
}

function StyledText({
  tone = 'ink',
  size = 'sm',
  maxFontSizeMultiplier,
  className,
  style,
  children,
  ...props
}: StyledTextProps): ReactNode {
  const [sizeClass, points] = sizes[size];
  const times = Math.min(use(TextGrowth) ?? Infinity, maxFontSizeMultiplier ?? Infinity);
  const limit = points > 0 && times < Infinity ? growAtMost(points, times) : {};
  return (
    <Text
      className={clsx(sizeClass, textTones[tone], className)}
      {...limit}
      {...props}
      style={limit.style ? [limit.style, style] : style}
    >
      {asWholeTexts(children)}
    </Text>
  );
}

interface ProseProps extends StyledTextProps {
  strong?: boolean;
}

export function Prose({ strong = false, className, ...props }: ProseProps): ReactNode {
  return (
    <StyledText className={clsx(strong ? 'font-strong' : 'font-copy', className)} {...props} />
  );
}

/** A number or a code. */
export function Figure({ size = '2xl', ...props }: StyledTextProps): ReactNode {
  return <Prose strong size={size} maxFontSizeMultiplier={DISPLAY_GROWTH} {...props} />;
}

/** Small capitals, above a heading or a figure. */
export function Label({ tone = 'quiet', className, ...props }: StyledTextProps): ReactNode {
  const { plainHeadings } = use(Locale);
  return (
    <Prose
      tone={tone}
      size="xs"
      className={clsx('uppercase', !plainHeadings && 'tracking-wider', className)}
      {...props}
    />
  );
}

interface HeadingProps extends StyledTextProps {
  children: string;
  level?: 1 | 2;
  /** For a name or other words that people gave, which the pixel face would make hard to read. */
  plain?: boolean;
}

const headingSizes = { 1: '3xl', 2: 'xl' } as const;

export function Heading({
  children,
  level = 2,
  plain = false,
  size = headingSizes[level],
  className,
  ...props
}: HeadingProps): ReactNode {
  const isPlain = use(Locale).plainHeadings || plain;
  // The pixel face's 2 reads as an 8, so runs of digits are set in the plain one.
  const runs = [...children.matchAll(/(\d+)|\D+/g)].map((run) => {
    if (!run[1]) return run[0];
    return (
      <Text key={run.index} className="font-strong">
        {run[1]}
      </Text>
    );
  });
  return (
    <StyledText
      role="heading"
      aria-level={level}
      size={size}
      maxFontSizeMultiplier={DISPLAY_GROWTH}
      className={clsx(isPlain ? 'font-strong' : 'font-display', className)}
      {...props}
    >
      {isPlain ? children : runs}
    </StyledText>
  );
}
