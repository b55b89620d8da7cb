import type { Ticket } from '@vqc/models';
import { formatCount } from '@vqc/ui/format';
import { type Standing, waitingFacts } from '@vqc/ui/ticket-wording';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { Figure, Heading, Label, Prose } from '@/components/text';
import { Facts } from './facts';

interface PlaceProps {
  ticket: Ticket;
  standing: Standing;
}

export function Place({ ticket, standing }: PlaceProps): ReactNode {
  const position = formatCount(ticket.position ?? 1);
  const near = standing.tone === 'wait';
  const tone = near ? 'on-fill' : 'ink';
  const fontSize = position.length > 3 ? 68 : 96;
  return (
    <View
      className={clsx(
        'rounded-card bg-card gap-3 overflow-hidden border pb-3',
        near ? 'border-wait' : 'border-edge',
      )}
    >
      <View
        aria-live="assertive"
        className={clsx('items-center gap-1 px-4 pt-3', near && 'bg-wait pb-3')}
      >
        <View className="max-w-full flex-row items-center gap-2">
          <Icon name={standing.icon} tone={tone} size={24} />
          <Heading size="2xl" tone={tone} className="shrink">
            {standing.title}
          </Heading>
        </View>
        <Prose tone={tone} className="text-center">
          {standing.advice}
        </Prose>
      </View>
      <View accessible role="img" aria-label={`Position ${position}`} className="items-center">
        <Label>Position</Label>
        <Figure
          size="none"
          tone={standing.tone}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.15 }}
        >
          {position}
        </Figure>
      </View>
      <Divider />
      <Facts facts={waitingFacts(ticket)} />
    </View>
  );
}
