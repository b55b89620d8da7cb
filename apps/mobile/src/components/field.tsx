import { clsx } from 'clsx';
import { type ReactNode, type Ref, useId } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { Label, Prose } from './text';

interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Large spaced capitals with no autocorrect, for codes. */
  code?: boolean;
  ref?: Ref<TextInput>;
}

const codeKeyboard: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
};

export function Field({ label, hint, error, code, className, ...props }: FieldProps): ReactNode {
  const colors = useColors();
  const noteId = useId();
  return (
    <View className={clsx('gap-1.5', className)}>
      <Label aria-hidden>{label}</Label>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.quiet}
        selectionColor={colors.live}
        className={clsx(
          'rounded-control bg-raised text-ink min-h-12 w-full border px-3.5 py-2',
          code ? 'font-strong text-xl tracking-widest' : 'font-copy text-base',
          error ? 'border-stop' : 'border-outline',
        )}
        {...(code && codeKeyboard)}
        {...props}
      />
      {Boolean(error) && (
        <Prose id={noteId} role="alert" aria-live="polite" tone="stop" size="xs">
          {error}
        </Prose>
      )}
      {!error && Boolean(hint) && (
        <Prose id={noteId} tone="quiet" size="xs">
          {hint}
        </Prose>
      )}
    </View>
  );
}
