import { isKnownZone } from '@vqc/models/time-zone';
import { formatTime } from '@vqc/ui/format';
import { type ComponentProps, type ReactNode, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { Field } from '@/components/field';
import { LinkRow } from '@/components/link-row';
import { api } from '@/lib/stores';
import { matchZones, readZone } from '../time-zones';

const MOST_OFFERS = 4;

interface ZoneFieldProps extends ComponentProps<typeof Field> {
  value: string;
  onChangeText: (text: string) => void;
}

/** Takes a zone's name or a city, and offers zones while it is typed in. */
export function ZoneField({
  value,
  hint,
  error,
  onChangeText,
  ...field
}: ZoneFieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  const [typing, setTyping] = useState(false);
  const zone = readZone(value);
  const time = isKnownZone(zone) && formatTime(api.serverNow(), zone);
  const offers = typing && !(time && value === zone) ? matchZones(value, MOST_OFFERS) : [];

  function choose(chosen: string): void {
    onChangeText(chosen);
    setTyping(false);
    // The pressed row is about to go, and would take the keyboard's place with it.
    input.current?.focus();
  }

  return (
    <View className="gap-1">
      <Field
        {...field}
        ref={input}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        hint={time ? `It is ${time} in ${zone}.` : hint}
        error={error && offers.length > 0 ? 'Choose one of these zones' : error}
        value={value}
        onChangeText={(text) => {
          setTyping(true);
          onChangeText(text);
        }}
      />
      {offers.length > 0 && (
        <View
          role="group"
          aria-label="Matching zones"
          className="rounded-control border-edge bg-raised gap-1 border px-3.5 py-2"
        >
          {offers.map((offer) => (
            <LinkRow
              key={offer.zone}
              label={offer.place}
              hint={offer.zone}
              onPress={() => choose(offer.zone)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
