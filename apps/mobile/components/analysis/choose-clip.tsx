import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { Banner, Button, OfflineBanner, Screen } from '@/components/ui';
import { replaceDraft } from '@/services/analyses/draft';
import { pickClip, type ClipSource, type PickOutcome } from '@/services/media/pick-clip';
import { useDraft } from '@/store/analysis-draft';
import { useUser } from '@/store/session';
import { FilmingTips } from './filming-tips';

const DENIALS: Record<ClipSource, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow the camera in your phone’s settings to film your shot here.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Allow photos and videos in your phone’s settings to choose a clip.',
  },
};

const NOT_KEPT = 'The clip could not be saved on this device. Free some space and try again.';

/** The first step of a new analysis: how to film, then record or choose. */
export function ChooseClip() {
  const user = useUser();
  const lastSend = useDraft((state) => state.outcome);
  const pick = useMutation({
    async mutationFn(source: ClipSource): Promise<PickOutcome> {
      useDraft.setState({ outcome: null });
      const outcome = await pickClip(source);
      if (outcome.kind === 'picked') await replaceDraft(user, outcome.clip);
      return outcome;
    },
  });
  const last = pick.data ?? lastSend;
  const refusal = last?.kind === 'refused' ? last.message : pick.isError && NOT_KEPT;
  const from = (source: ClipSource) => ({
    busy: pick.isPending && pick.variables === source,
    onPress: () => pick.mutate(source),
  });

  const footer = (
    <>
      {refusal && <Banner icon="alert-circle-outline" tone="red" title="This clip can’t be used" message={refusal} />}
      {last?.kind === 'denied' && (
        <Banner
          icon="lock-closed-outline"
          tone="amber"
          {...DENIALS[last.source]}
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <Button label="Record a shot" icon="videocam" {...from('camera')} />
      <Button label="Choose a video" icon="images-outline" variant="outline" {...from('library')} />
    </>
  );

  return (
    <Screen title="New analysis" footer={footer}>
      <OfflineBanner message="You can film now and send the clip when you are back online." />
      <FilmingTips />
    </Screen>
  );
}
