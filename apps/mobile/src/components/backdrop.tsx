import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Grid } from './grid';

const InsideBackdrop = createContext(false);

interface BackdropProps {
  children: ReactNode;
  /** Fills the screen with green instead, for a guest who is called. */
  green?: boolean;
}

/**
 * The ground and its grid, with content kept clear of notches, system bars and the keyboard.
 * Only the outermost one draws, so a screen looks the same inside the tabs and on its own.
 */
export function Backdrop({ children, green }: BackdropProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  if (use(InsideBackdrop)) return children;
  return (
    <InsideBackdrop value>
      <View className="bg-ground flex-1">
        {!green && <Grid />}
        {green && <View testID="green" className="bg-admit absolute inset-0" />}
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View
            className="flex-1"
            style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </View>
    </InsideBackdrop>
  );
}
