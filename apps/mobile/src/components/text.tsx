import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type Tone, textTones } from './tone';

const sizes = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl',
  '3xl': 'text-3xl',
  '4xl': 'text-4xl',
  '5xl': 'text-5xl',
  '6xl': 'text-6xl',
  '7xl': 'text-7xl',
  /** For a size that is measured, and given in `style`. */
  none: '',
};

/** Colour and size are props, so `className` is left for layout and never has to override. */
interface StyledTextProps extends TextProps {
  tone?: Tone;
  size?: keyof typeof sizes;
}

interface CopyProps extends StyledTextProps {
  strong?: boolean;
}

export function Copy({
  tone = 'ink',
  size = 'sm',
  strong = false,
  className,
  ...props
}: CopyProps): ReactNode {
  const font = strong ? 'font-strong' : 'font-copy';
  return <Text className={clsx(font, sizes[size], textTones[tone], className)} {...props} />;
}

/** A number or a code. */
export function Figure({ size = '2xl', ...props }: StyledTextProps): ReactNode {
  return <Copy strong size={size} {...props} />;
}

/** Small capitals, above a heading or a figure. */
export function Label({ tone = 'quiet', className, ...props }: StyledTextProps): ReactNode {
  return (
    <Copy
      tone={tone}
      size="xs"
      className={clsx('tracking-wider uppercase', className)}
      {...props}
    />
  );
}

interface HeadingProps extends StyledTextProps {
  children: string;
  level?: 1 | 2 | 3;
}

const headingSizes = { 1: '3xl', 2: 'xl', 3: 'lg' } as const;

export function Heading({
  children,
  level = 2,
  tone = 'ink',
  size = headingSizes[level],
  className,
  ...props
}: HeadingProps): ReactNode {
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
    <Text
      role="heading"
      aria-level={level}
      maxFontSizeMultiplier={1.5}
      className={clsx('font-display', sizes[size], textTones[tone], className)}
      {...props}
    >
      {runs}
    </Text>
  );
}
