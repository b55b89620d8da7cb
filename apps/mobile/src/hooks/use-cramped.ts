import { useWindowDimensions } from 'react-native';
import { useTextScale } from '@/platform/text-scale';

const roomyHeight = 650;

/** Whether few lines fit: the window is short, or the text is large. */
export function useCramped(): boolean {
  return useWindowDimensions().height / useTextScale() < roomyHeight;
}
