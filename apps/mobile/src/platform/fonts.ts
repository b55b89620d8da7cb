import copy from '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';
import strong from '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf';
import display from '@expo-google-fonts/pixelify-sans/500Medium/PixelifySans_500Medium.ttf';
import { loadAsync } from 'expo-font';

/** Resolves once text may be drawn. The names are those of `theme.css`. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    'JetBrains Mono': copy,
    'JetBrains Mono Bold': strong,
    'Pixelify Sans': display,
  });
}
