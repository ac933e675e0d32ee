import { VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card, IconButton, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useSilentPlayer } from '@/hooks/use-silent-player';
import { themedStyles } from '@/hooks/use-theme';
import { draftFiles } from '@/services/analyses/draft';
import type { Draft } from '@/store/analysis-draft';
import { useUser } from '@/store/session';

const SHARE_OF_WINDOW = 0.3;

function Preview({ uri }: { uri: string }) {
  const styles = useStyles();
  const { player, failed } = useSilentPlayer(uri);
  return failed ? (
    <Text tone="onMedia" center>
      This clip cannot be previewed here, but it can still be analysed.
    </Text>
  ) : (
    <VideoView player={player} contentFit="contain" playsInline allowsVideoFrameAnalysis={false} style={styles.video} />
  );
}

/** The chosen clip, to watch before a credit is spent on it. */
export function ClipPreview({ draft, onRemove }: { draft: Draft; onRemove?: () => void }) {
  const styles = useStyles();
  const user = useUser();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW);
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void draftFiles(user).uriOf(draft.fileName).then(setUri), [user, draft.fileName]);

  return (
    <Card style={styles.card}>
      <View style={[styles.stage, { height }]}>{uri && <Preview key={uri} uri={uri} />}</View>
      <View style={styles.caption}>
        <View style={styles.words}>
          <Text weight="bold">Your clip</Text>
          <Text variant="detail" tone="muted">
            {draft.durationSec.toFixed(1)} s · {Math.max(draft.sizeBytes / 1024 / 1024, 0.1).toFixed(1)} MB
          </Text>
        </View>
        {onRemove && <IconButton icon="trash-outline" label="Remove clip" onPress={onRemove} />}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: 0, paddingHorizontal: 0 },
  stage: { justifyContent: 'center', backgroundColor: colors.media },
  video: { width: '100%', height: '100%' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
}));
