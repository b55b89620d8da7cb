import type { Ticket } from '@vqc/models';
import type { Standing } from '@vqc/ui/guest-words';
import { waitingFacts } from '@vqc/ui/ticket-wording';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { Figure, Heading, Label, Prose } from '@/components/text';
import { useWords } from '@/lib/guest-words';
import { Facts } from './facts';

interface PlaceProps {
  ticket: Ticket;
  standing: Standing;
  turn: string | null;
  lookAgainBy: string | null;
}

export function Place({ ticket, standing, turn, lookAgainBy }: PlaceProps): ReactNode {
  const words = useWords();
  const position = words.number(ticket.position ?? 1);
  const amber = standing.tone === 'wait';
  const tone = amber ? 'on-fill' : 'ink';
  const fontSize = position.length > 3 ? 40 : 68;
  const times = [turn, lookAgainBy && words.lookAgain({ time: lookAgainBy })].filter(Boolean);
  return (
    <View
      className={clsx(
        'rounded-card bg-card overflow-hidden border',
        amber ? 'border-wait' : 'border-edge',
      )}
    >
      <View className={clsx('items-center px-3 py-2', amber && 'bg-wait')}>
        <View aria-live="assertive" className="max-w-full flex-row items-center gap-2">
          <Icon name={standing.icon} tone={tone} size={24} />
          <Heading tone={tone} className="shrink">
            {standing.title}
          </Heading>
        </View>
        {!lookAgainBy && (
          <Prose tone={tone} className="text-center">
            {standing.advice}
          </Prose>
        )}
        {times.length > 0 && (
          <Prose strong size="base" tone={tone} className="text-center">
            {times.join('\n')}
          </Prose>
        )}
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-x-3 px-3 py-2">
        <View
          accessible
          role="img"
          aria-label={`${words.position()} ${position}`}
          className="grow items-center"
        >
          <Label>{words.position()}</Label>
          <Figure
            size="none"
            tone={standing.tone}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.15 }}
          >
            {position}
          </Figure>
        </View>
        <Facts facts={waitingFacts(words, ticket)} />
      </View>
    </View>
  );
}
