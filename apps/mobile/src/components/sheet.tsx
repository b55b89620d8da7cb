import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { Heading } from './text';
import { ToastHost } from './toast-host';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called for Close, a tap outside, Escape and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A short task over the screen: from the bottom on a phone, centred on a tablet. */
export function Sheet({ visible, title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const centred = useTwoPanes();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="bg-scrim flex-1">
        <View
          className={clsx('flex-1 items-center', centred ? 'justify-center pb-6' : 'justify-end')}
          style={{ paddingTop: insets.top + 24 }}
        >
          <View
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            className={clsx(
              'border-edge bg-card w-full max-w-[560px] shrink border',
              centred ? 'rounded-sheet' : 'rounded-t-sheet border-b-0',
            )}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-3 px-4 pt-4 pb-2">
              <Heading className="flex-1">{title}</Heading>
              <IconButton icon="cross" label="Close" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pt-1 pb-5"
            >
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toasts. The library uses the host that mounted last. */}
      <ToastHost />
    </Overlay>
  );
}
