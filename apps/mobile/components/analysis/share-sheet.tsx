import { insideFrame, type FinishedAnalysis } from '@shot-analysis/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button, ErrorText, Sheet, SwitchRow } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { SchemeContext, themedStyles } from '@/hooks/use-theme';
import { shareImage } from '@/services/media/share-image';
import { discardTemporary } from '@/services/media/user-files';
import { videoFrame } from '@/services/media/video-frame';
import { useUser } from '@/store/session';
import type { Standing } from './score-card';
import { ShareCard } from './share-card';

interface ShareSheetProps extends Standing {
  analysis: FinishedAnalysis;
  video: string | null | undefined;
  onClose: () => void;
}

/** Shows the picture before it is shared. The name and the frame start switched off, each time. */
export function ShareSheet({ analysis, video, onClose, ...standing }: ShareSheetProps) {
  const styles = useStyles();
  const { displayName } = useUser();
  const card = useRef<View>(null);
  const [named, setNamed] = useState(false);
  const frame = useMutation({
    mutationFn: (uri: string) => videoFrame(uri, insideFrame(analysis.phases.release, analysis.replay)),
  });
  const share = useMutation({ mutationFn: async () => card.current && shareImage(card.current) });
  useEffect(() => () => void (frame.data && discardTemporary(frame.data)), [frame.data]);

  const footer = (
    <>
      <ErrorText message={share.isError ? 'The picture could not be shared. Try again.' : undefined} />
      <Button
        label="Share image"
        icon="share-outline"
        busy={share.isPending || frame.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );

  return (
    <Sheet title="Share your shot" onClose={onClose} footer={footer}>
      <View style={styles.preview}>
        {/* Dark in either theme, so that every shared picture looks the same. */}
        <SchemeContext value="dark">
          <ShareCard
            ref={card}
            analysis={analysis}
            name={named ? displayName : undefined}
            frame={frame.data}
            {...standing}
          />
        </SchemeContext>
      </View>
      <View>
        <SwitchRow label="Show my name" value={named} onChange={setNamed} />
        <SwitchRow
          label="Show a frame of the video"
          detail={
            frame.isError || !video
              ? 'The video is not available just now.'
              : 'Anyone who gets the picture will see you.'
          }
          disabled={!video}
          value={frame.isPending || frame.isSuccess}
          onChange={(on) => (on && video ? frame.mutate(video) : frame.reset())}
        />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { overflow: 'hidden', borderRadius: RADIUS.panel, borderWidth: 1, borderColor: colors.divider },
}));
