import { analysesLeft } from '@shot-analysis/core';
import { router, useFocusEffect, useLocalSearchParams, useNavigation, usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { queryClient } from '@/services/query-client';
import { CREDITS_KEY, creditsQuery } from './use-credits';

const WITHIN_SHOP = ['/shop', '/sample', '/credit-history'];

/** Shop's side of `/shop?blocked=1`, where New analysis sends a player who has no credit. */
export function useBlockedVisit() {
  const blocked = useLocalSearchParams<{ blocked?: string }>().blocked === '1';
  const navigation = useNavigation<{ isFocused(): boolean; setParams(params: { blocked: undefined }): void }>();

  // A tab stays mounted, so it would otherwise show the figures of the last visit.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: CREDITS_KEY, exact: true });
    }, []),
  );

  // A tab keeps its parameters too, and a later purchase must not lead to New analysis.
  const hasLeft = !WITHIN_SHOP.includes(usePathname());
  useEffect(() => {
    if (hasLeft) navigation.setParams({ blocked: undefined });
  }, [hasLeft, navigation]);

  const resume = () => router.navigate('/new-analysis');

  /** A downgrade or a team pack is a purchase too, and gives nothing to spend now. */
  async function resumeIfUnblocked() {
    if (!blocked) return;
    const credits = await queryClient.fetchQuery(creditsQuery).catch(() => null);
    if (credits && analysesLeft(credits) > 0 && navigation.isFocused()) resume();
  }

  return { blocked, resume, resumeIfUnblocked };
}
