import { type Href, router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Locale } from './locale';
import { DISPLAY_GROWTH, Heading, Label } from './text';

export interface HeaderProps {
  title: string;
  /** The title is a name that people gave. */
  plainTitle?: boolean;
  label?: string;
  /** Shows a Back button. This is where it leads when the screen was opened by a link. */
  back?: Href;
  /** Controls at the end of the title's row. */
  actions?: ReactNode;
}

interface BackButtonProps {
  /** Where it leads when the screen was opened by a link. */
  fallback: Href;
}

export function BackButton({ fallback }: BackButtonProps): ReactNode {
  const { dir, back } = use(Locale);
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(fallback));
  return <IconButton icon={dir === 'rtl' ? 'forward' : 'back'} label={back} onPress={goBack} />;
}

export function Header({ title, plainTitle, label, back, actions }: HeaderProps): ReactNode {
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-3">
      {back && <BackButton fallback={back} />}
      <View className="web:min-w-[min(7rem,168px)] shrink grow basis-28">
        {label && (
          <Label numberOfLines={1} maxFontSizeMultiplier={DISPLAY_GROWTH}>
            {label}
          </Label>
        )}
        <Heading level={1} size="2xl" plain={plainTitle} numberOfLines={2}>
          {title}
        </Heading>
      </View>
      {actions && (
        <View className="max-w-full flex-row flex-wrap items-center gap-2">{actions}</View>
      )}
    </View>
  );
}
