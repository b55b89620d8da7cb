import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { type RangeChoice, spans } from '../sessions/ranges';

export interface AnalyticsView {
  tab: 'today' | 'sessions';
  /** Left out it follows the clock, so a screen left open overnight moves on to the new day. */
  day?: string;
  range: RangeChoice;
}

type Params = Partial<Record<'tab' | 'day' | 'span' | 'from' | 'to', string>>;

function isDay(text: string | undefined): text is string {
  return /^\d{4}-\d\d-\d\d$/.test(text ?? '') && !Number.isNaN(Date.parse(text ?? ''));
}

function readChoices({ tab, day, span, from, to }: Params): Partial<AnalyticsView> {
  const known = spans.find(({ value }) => value === span)?.value;
  return {
    ...(tab === 'sessions' && { tab }),
    ...(isDay(day) && { day }),
    ...(known && known !== 'dates' && { range: { span: known } }),
    ...(known === 'dates' && isDay(from) && isDay(to) && { range: { span: known, from, to } }),
  };
}

/** What Analytics is showing. The choices made stand in the address, so that a reload keeps them. */
export function useView(
  usualSpan: 'week' | 'month',
): [AnalyticsView, (change: Partial<AnalyticsView>) => void] {
  const params = useLocalSearchParams<Params>();
  const [choices, setChoices] = useState(() => readChoices(params));

  // On each focus too, since the tab bar leads here with a bare address.
  useFocusEffect(
    useCallback(() => {
      if (Object.keys(choices).length === 0) return;
      const { tab, day, range } = choices;
      router.setParams({ tab, day, from: undefined, to: undefined, ...range });
    }, [choices]),
  );
  return [
    { tab: 'today', range: { span: usualSpan }, ...choices },
    (change) => setChoices((before) => ({ ...before, ...change })),
  ];
}
