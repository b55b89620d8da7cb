import { useWindowDimensions } from 'react-native';

const twoPaneWidth = 840;

export function useTwoPanes(): boolean {
  return useWindowDimensions().width >= twoPaneWidth;
}
