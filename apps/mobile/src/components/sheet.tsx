import { clsx } from 'clsx';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { guardSpot, isSecondTap } from '@/platform/double-tap';
import { IconButton } from './button';
import { Locale, useLocaleProps } from './locale';
import { Overlay } from './overlay';
import { Heading } from './text';
import { ToastHost } from './toast-host';

export interface SheetProps {
  title: string;
  /** The title holds a name that people gave. */
  plainTitle?: boolean;
  /** Called for Close, a tap outside, Escape and Back. */
  onClose: () => void;
  children: ReactNode;
}

/** A short task over the screen, open while mounted: from the bottom, or centred on a tablet. */
export function Sheet({ title, plainTitle, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const centred = useTwoPanes();
  const { close } = use(Locale);
  const localeProps = useLocaleProps();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="bg-scrim flex-1" {...localeProps}>
        <View
          className={clsx('flex-1 items-center', centred ? 'justify-center pb-6' : 'justify-end')}
          style={{ paddingTop: insets.top + 24 }}
        >
          <View
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) => {
              if (isSecondTap(nativeEvent)) return;
              guardSpot(nativeEvent);
              onClose();
            }}
          />
          <View
            className={clsx(
              'border-edge bg-card w-full max-w-[560px] shrink border',
              centred ? 'rounded-sheet' : 'rounded-t-sheet border-b-0',
            )}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-3 px-4 pt-4 pb-2">
              <Heading plain={plainTitle} className="flex-1">
                {title}
              </Heading>
              <IconButton icon="cross" label={close} onPress={onClose} />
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
