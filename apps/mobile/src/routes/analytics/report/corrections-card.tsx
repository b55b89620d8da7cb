import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useVenue } from '@/hooks/use-venue';
import { PagedTable } from '../components/paged-table';
import { Facts } from '../components/stats';
import { correctionFacts, type ReportInHand } from './facts';
import { StrikeSheet } from './strike-sheet';
import { correctionTable } from './tables';

interface CorrectionsCardProps {
  report: ReportInHand;
}

export function CorrectionsCard({ report }: CorrectionsCardProps): ReactNode {
  const isAdmin = useVenue(({ role }) => role === 'admin');
  const [striking, setStriking] = useState(false);
  const recounts = report.corrections.filter(({ kind, struck }) => kind === 'recount' && !struck);
  return (
    <Card label="Corrections">
      <Facts stats={correctionFacts(report)} />
      {report.corrections.length > 0 && <PagedTable size={5} {...correctionTable(report)} />}
      {isAdmin && recounts.length > 0 && (
        <Button label="Strike out a recount…" onPress={() => setStriking(true)} />
      )}
      {striking && <StrikeSheet recounts={recounts} onClose={() => setStriking(false)} />}
    </Card>
  );
}
