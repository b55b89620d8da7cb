import type { Result } from '@vqc/api';
import { formatDate } from '@vqc/ui/format';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { AdminOnly } from '@/components/admin-only';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Refusal } from '@/components/refusal';
import { Screen } from '@/components/screen';
import { NotLoaded } from '@/components/states';
import { Prose } from '@/components/text';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { useOpenVenue, useVenue, useVenueFields } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { api } from '@/lib/stores';
import { billing, type Product } from '@/platform/billing';
import { planLimits, planNames } from './plans';
import { usePurchase } from './use-purchase';

/** Whoever has this screen open is often waiting for `plan grant` to be run. */
const REFRESH_MS = 5000;

export function PlanRoute(): ReactNode {
  const { id, name } = useVenueFields('id', 'name');
  return (
    <AdminOnly>
      <Screen label={name} title="Plan" back={venuePath(id, 'settings')}>
        <PlanDetails />
      </Screen>
    </AdminOnly>
  );
}

async function loadProducts(): Promise<Result<Product[]>> {
  return [null, await billing.products().catch(() => [])];
}

function PlanDetails(): ReactNode {
  const { id: venueId, venue } = useOpenVenue();
  const timeZone = useVenue((current) => current.timeZone);
  const { data, error, reload } = useFocusLoad(
    useCallback(() => api.getPlan({ id: venueId }), [venueId]),
    REFRESH_MS,
  );
  const products = useFocusLoad(loadProducts).data;
  const { upgrade, restore } = usePurchase(venueId, () => Promise.all([reload(), venue.refresh()]));

  if (!data) return <NotLoaded error={error} onRetry={reload} />;
  const { plan, proUntil, holderEmail, purchasesAvailable } = data;
  const limits = planLimits[plan];
  const uses = {
    Venues: `${data.venuesHeld} of ${limits.venues}`,
    Members: `${data.members} of ${limits.members}`,
    Analytics: limits.history,
    'CSV export': limits.export,
  };
  return (
    <>
      <Refusal error={error} />
      {plan === 'free' && proUntil && (
        <Banner
          tone="wait"
          message={`Pro ended on ${formatDate(proUntil, timeZone)}. All data is kept, and every door still counts.`}
        />
      )}
      <Card label="Current plan" title={planNames[plan]}>
        <Prose tone="quiet">
          Held by {holderEmail}
          {plan === 'pro' && proUntil && ` until ${formatDate(proUntil, timeZone)}`}.
        </Prose>
        <Divider />
        {Object.entries(uses).map(([name, use]) => (
          <View key={name} className="flex-row flex-wrap justify-between gap-x-4">
            <Prose tone="quiet">{name}</Prose>
            <Prose strong>{use}</Prose>
          </View>
        ))}
      </Card>
      {plan === 'free' && (
        <Card label="Upgrade" title="Pro">
          <Prose>Unlimited venues and members, full history and CSV export.</Prose>
          {!purchasesAvailable && (
            <>
              <Banner message="Purchases are not set up on this server. Whoever runs it can give you Pro with this command." />
              <Prose
                selectable
                strong
                size="xs"
              >{`virtual-queue-counter plan grant ${holderEmail}`}</Prose>
            </>
          )}
          {purchasesAvailable &&
            products?.map(({ id, description }) => (
              <View key={id} className="gap-3">
                <Prose tone="quiet">{description}</Prose>
                <Button
                  label="Upgrade to Pro"
                  variant="primary"
                  busy={upgrade.busy}
                  onPress={() => {
                    restore.clearError();
                    upgrade.run(id);
                  }}
                />
              </View>
            ))}
          <Refusal error={upgrade.error} />
        </Card>
      )}
      <Refusal error={restore.error} />
      {purchasesAvailable && (
        <Button label="Restore purchases" busy={restore.busy} onPress={restore.run} />
      )}
    </>
  );
}
