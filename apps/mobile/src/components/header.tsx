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

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Header({ title, plainTitle, label, back, actions }: HeaderProps): ReactNode {
  const locale = use(Locale);
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-3">
      {back && (
        <IconButton
          icon={locale.dir === 'rtl' ? 'forward' : 'back'}
          label={locale.back}
          onPress={() => goBack(back)}
        />
      )}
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
