import type { OpenVenue } from '@vqc/stores/counter/venue-hub';
import { createScanner, type Scanner } from '@vqc/stores/line/scanner';
import { useLayoutEffect, useState } from 'react';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';

/** A scanner outlives its screen, so an unanswered scan keeps its id over a look at the queue. */
const scanners = new WeakMap<OpenVenue, Scanner>();

function scannerOf(open: OpenVenue): Scanner {
  const scanner = scanners.get(open) ?? createScanner(api, open.id, open.deviceId);
  scanners.set(open, scanner);
  return scanner;
}

export function useScanner(): Scanner {
  const open = useOpenVenue();
  const [scanner] = useState(() => scannerOf(open));
  // A result from the last visit must not stand for the guest who is here now.
  useLayoutEffect(() => scanner.getState().dismiss(), [scanner]);
  return scanner;
}
