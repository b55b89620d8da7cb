import type { Scanner } from '@vqc/stores/line/scanner';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Overlay } from '@/components/overlay';
import { LoadingState } from '@/components/states';
import { BAR_GROWTH, TextGrowth } from '@/components/text';
import { unlockSignalOnTap } from '@/platform/scan-signal';
import { ScannerKeys } from '@/platform/scanner-keys';
import { AnywaySheet } from './anyway-sheet';
import { PartySheet } from './party-sheet';
import { Result } from './result';

interface ScanOutcomeProps {
  scanner: Scanner;
}

/** A result and its questions. Reading goes on beneath, and the next guest's QR replaces them. */
export function ScanOutcome({ scanner }: ScanOutcomeProps): ReactNode {
  const { checking, scan, question, check, dismiss } = useStore(scanner);
  useEffect(unlockSignalOnTap, []);

  const partySheet = question === 'party' && <PartySheet scanner={scanner} />;
  if (!checking && !scan) return partySheet;
  return (
    <Overlay label="Scan result" onClose={dismiss}>
      {/* On a phone, the screen beneath gets no keys. */}
      <ScannerKeys onCode={(token) => check({ token })} />
      <TextGrowth value={BAR_GROWTH}>{scan && <Result scanner={scanner} scan={scan} />}</TextGrowth>
      {!scan && (
        <View className="bg-ground flex-1">
          <LoadingState label="Checking the ticket" />
        </View>
      )}
      {partySheet}
      {scan && question === 'anyway' && <AnywaySheet scanner={scanner} scan={scan} />}
    </Overlay>
  );
}
