import { clsx } from 'clsx';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { setPageTitle } from '@/platform/page-title';
import { Backdrop } from './backdrop';
import { Header, type HeaderProps } from './header';
import { useLocaleProps } from './locale';
import { BAR_GROWTH, TextGrowth } from './text';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Leaves the header out, for a screen that draws its own level 1 heading. */
  bare?: boolean;
  /** Turn off for a screen that fills the height or holds its own list. */
  scroll?: boolean;
  /** Room for two panes. */
  wide?: boolean;
  /** Stays in reach below the content, and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  children,
  bare = false,
  scroll = true,
  wide = false,
  footer,
  ...header
}: ScreenProps): ReactNode {
  const { title } = header;
  const localeProps = useLocaleProps();
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));

  const column = clsx('w-full self-center px-4', wide ? 'max-w-[1120px]' : 'max-w-[560px]');
  const content = (
    <View className={clsx(column, 'gap-4 py-3', scroll ? 'grow' : 'flex-1')}>
      {!bare && <Header {...header} />}
      {children}
    </View>
  );
  return (
    <Backdrop>
      <View role="main" className="flex-1" {...localeProps}>
        {scroll && (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            {content}
          </ScrollView>
        )}
        {!scroll && content}
        {footer && (
          <View className={clsx(column, 'gap-2 pt-2 pb-3')}>
            <TextGrowth value={BAR_GROWTH}>{footer}</TextGrowth>
          </View>
        )}
      </View>
    </Backdrop>
  );
}
