import { useFocusEffect } from 'expo-router';
import { type ReactNode, use, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Heading, Label, Prose } from '@/components/text';
import { showToast } from '@/lib/toast';
import { offerToPrint, printPage, sharePage } from '@/platform/print';
import { Stats } from '../components/stats';
import { formatNight, headlineStats, type ReportInHand, stoppedNotice, verdicts } from './facts';
import { NameSession } from './naming';
import { paperReport } from './paper';

function sayFailed(): void {
  showToast('The report could not be printed or shared on this device.', 'error');
}

interface HeadlineProps {
  report: ReportInHand;
}

export function Headline({ report }: HeadlineProps): ReactNode {
  const { session, noteLocked } = report;
  const nameSession = use(NameSession);
  const night = formatNight(report);
  const stopped = stoppedNotice(report);

  // One offer for as long as it shows: a new one would take the page from under a print dialog.
  const newest = useRef(report);
  useEffect(() => {
    newest.current = report;
  });
  useFocusEffect(useCallback(() => offerToPrint(() => paperReport(newest.current)), []));

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="web:min-w-[8.5rem] shrink grow basis-32 gap-1">
          {session.name && <Label>{night}</Label>}
          <Heading plain={session.name !== null}>{session.name ?? night}</Heading>
        </View>
        <View className="flex-row gap-2">
          <IconButton
            icon="edit"
            label="Name and note"
            onPress={() => nameSession({ ...session, noteLocked })}
          />
          <IconButton
            icon="print"
            label="Print"
            onPress={() => printPage(paperReport(report)).catch(sayFailed)}
          />
          {sharePage && (
            <IconButton
              icon="share"
              label="Share as PDF"
              onPress={() => sharePage?.(paperReport(report), night).catch(sayFailed)}
            />
          )}
        </View>
      </View>
      {session.note && <Prose tone="quiet">{session.note}</Prose>}
      <View className="flex-row flex-wrap gap-2">
        {verdicts(report).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
      <Divider />
      <Stats stats={headlineStats(report)} />
      {stopped && (
        <Prose size="xs" tone="wait">
          {stopped}
        </Prose>
      )}
    </Card>
  );
}
