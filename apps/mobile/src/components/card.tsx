import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading, Label } from './text';

interface CardProps extends ViewProps {
  label?: string;
  title?: string;
  /** The title is a name that people gave. */
  plainTitle?: boolean;
}

export function Card({
  label,
  title,
  plainTitle,
  className,
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <View
      className={clsx('rounded-card border-edge bg-card gap-3 border p-4', className)}
      {...props}
    >
      {Boolean(label || title) && (
        <View className="gap-1">
          {label && <Label>{label}</Label>}
          {title && <Heading plain={plainTitle}>{title}</Heading>}
        </View>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View className="bg-edge h-px" />;
}
