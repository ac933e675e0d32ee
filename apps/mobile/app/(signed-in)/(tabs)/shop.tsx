import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { BlockedNotice } from '@/components/shop/blocked-notice';
import type { Checkout } from '@/components/shop/checkout';
import { CreditsStrip } from '@/components/shop/credits-strip';
import { CurrentPlan } from '@/components/shop/current-plan';
import { ManageSection } from '@/components/shop/manage-section';
import { TeamPacksSection, TokensSection } from '@/components/shop/packs';
import { PendingPurchases } from '@/components/shop/pending-purchases';
import { PlansSection } from '@/components/shop/plans-section';
import { SampleLink } from '@/components/shop/sample-link';
import { TestStoreSection } from '@/components/shop/test-store-section';
import { Banner, OfflineBanner, QueryState, Screen } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useServerInfo } from '@/hooks/use-account';
import { useBlockedVisit } from '@/hooks/use-blocked-visit';
import { useCredits } from '@/hooks/use-credits';
import { useOnline } from '@/hooks/use-online';
import { useProducts, useShopActions } from '@/hooks/use-shop';
import { useTeams } from '@/hooks/use-teams';
import { usePurchases } from '@/store/purchases';

export default function ShopScreen() {
  const credits = useCredits();
  const products = useProducts();
  const info = useServerInfo();
  const teams = useTeams();
  const online = useOnline();
  const { buy } = useShopActions();
  const { blocked, resume, resumeIfUnblocked } = useBlockedVisit();
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const hasRefusal = usePurchases(({ pending }) => pending.some(({ refusal }) => refusal));

  // A tab keeps its place, and what needs the player's attention is at the top.
  useEffect(() => {
    if (blocked || hasRefusal) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [blocked, hasRefusal]);

  const mode = info.data?.purchases;
  const open = online && mode !== undefined && mode !== 'unavailable';
  const coached = teams.data?.filter(({ role }) => role === 'coach') ?? [];
  const checkout: Checkout | undefined = products.data && {
    products: products.data,
    open,
    buy: async (productId, teamId) => (await buy(productId, teamId)) && resumeIfUnblocked(),
  };
  const refresh = () => Promise.all([credits, products, info, teams].map((query) => query.refetch()));

  return (
    <Screen
      title="Shop"
      action={{ icon: 'receipt-outline', label: 'Open credit history', onPress: () => router.push('/credit-history') }}
      onRefresh={refresh}
      scrollRef={scroll}
    >
      <OfflineBanner message="You can buy again once you are back online." />
      {!credits.data ? (
        <QueryState query={credits} />
      ) : (
        <>
          <View style={styles.standing}>
            {blocked && <BlockedNotice credits={credits.data} canBuy={open} onContinue={resume} />}
            <CreditsStrip credits={credits.data} bare={blocked} />
            {!blocked && <CurrentPlan credits={credits.data} />}
            <PendingPurchases teams={coached} />
            {mode === 'test' && <Banner icon="flask-outline" title="Test purchases: no money is charged" />}
            {mode === 'unavailable' && (
              <Banner
                icon="lock-closed-outline"
                tone="amber"
                title="Purchases are unavailable"
                message={`Ask ${info.data?.contactEmail ?? 'your coach or club'} for analyses. What you have still works.`}
              />
            )}
            {!mode && info.error && <QueryState query={info} compact />}
          </View>
          {!checkout ? (
            <QueryState query={products} compact />
          ) : (
            <>
              {blocked && <TokensSection owned={credits.data.tokenBalance} checkout={checkout} />}
              {blocked && <CurrentPlan credits={credits.data} />}
              <PlansSection credits={credits.data} checkout={checkout} />
              {!blocked && <TokensSection owned={credits.data.tokenBalance} checkout={checkout} />}
              <SampleLink />
              <TeamPacksSection
                teams={coached}
                checkout={checkout}
                scrollTo={(y) => scroll.current?.scrollTo({ y, animated: false })}
              />
            </>
          )}
          <ManageSection credits={credits.data} open={open} />
          {mode === 'test' && <TestStoreSection />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ standing: { gap: SPACE.md } });
