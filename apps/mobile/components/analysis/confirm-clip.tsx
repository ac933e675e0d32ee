import { chooseSource, usableSources, type UsableSource } from '@shot-analysis/core';
import { useState } from 'react';
import { CreditSourcePicker } from '@/components/shop/credit-source-picker';
import { Banner, Button, DoubleTapShield, OfflineBanner, QueryState, Screen, Text } from '@/components/ui';
import { useCredits } from '@/hooks/use-credits';
import { useOnline } from '@/hooks/use-online';
import { goToShopForCredit } from '@/hooks/use-start-analysis';
import { replaceDraft } from '@/services/analyses/draft';
import { cancelSending, sendDraft } from '@/services/analyses/send-draft';
import { useDraft, type Draft } from '@/store/analysis-draft';
import { confirm } from '@/store/confirmation';
import { useUser } from '@/store/session';
import { ClipPreview } from './clip-preview';
import { SendStatus } from './send-status';

/** The second step of a new analysis: check the clip, see what it costs, and send it. */
export function ConfirmClip({ draft }: { draft: Draft }) {
  const user = useUser();
  const online = useOnline();
  const credits = useCredits();
  const { progress, outcome } = useDraft();
  const [chosen, setChosen] = useState<UsableSource>();
  const sources = credits.data ? usableSources(credits.data) : [];
  const source = chooseSource(sources, draft.credit ?? chosen);
  const isOutOfCredit = Boolean(credits.data) && sources.length === 0;

  function send(shown: UsableSource) {
    // Held from here on, so that if it goes the player chooses again rather than paying another way unawares.
    setChosen(shown);
    void sendDraft(user, { creditSource: shown.creditSource, teamId: shown.teamId });
  }

  async function remove() {
    const message = 'A clip that you recorded here is not kept anywhere else.';
    if (await confirm({ title: 'Remove this clip?', message, confirmLabel: 'Remove' })) await replaceDraft(user, null);
  }

  const sending = progress && (
    <>
      <SendStatus progress={progress} />
      <Button label="Cancel upload" variant="outline" disabled={draft.confirming} onPress={() => cancelSending(user)} />
    </>
  );
  const ready = (
    <>
      {outcome?.kind === 'refused' && (
        <Banner icon="alert-circle-outline" tone="red" title="Not sent" message={outcome.message} />
      )}
      {isOutOfCredit ? (
        <Button label="Get analyses in Shop" onPress={goToShopForCredit} />
      ) : (
        <Button label="Analyse shot" disabled={!online || !source} onPress={() => source && send(source)} />
      )}
    </>
  );

  const footer = (
    <>
      {sending ?? ready}
      <DoubleTapShield key={progress ? 'sending' : 'ready'} />
    </>
  );

  return (
    <Screen title="New analysis" footer={footer}>
      <OfflineBanner
        message={
          progress ? 'The upload goes on by itself when you are back.' : 'Your clip is kept until you can send it.'
        }
      />
      <ClipPreview draft={draft} onRemove={progress ? undefined : remove} />
      {!credits.data && <QueryState query={credits} compact />}
      {isOutOfCredit && !progress && (
        <Banner
          icon="wallet-outline"
          tone="amber"
          title="No analyses left"
          message="Your clip waits here while you visit Shop."
        />
      )}
      {credits.data && !isOutOfCredit && (
        <CreditSourcePicker credits={credits.data} value={source} onChange={setChosen} settled={Boolean(progress)} />
      )}
      <Text variant="detail" tone="muted">
        No other player or coach can watch this video, and it is kept without sound or location. If the shot can’t be
        scored, you get the credit back.
      </Text>
    </Screen>
  );
}
