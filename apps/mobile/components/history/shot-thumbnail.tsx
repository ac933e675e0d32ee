import type { AnalysisSummary } from '@shot-analysis/core';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { useMediaUri } from '@/hooks/use-analysis';
import { themedStyles } from '@/hooks/use-theme';

/** `icon` shows until the picture is there, and for a shot that has none. */
export function ShotThumbnail({ analysis, icon }: { analysis: AnalysisSummary; icon: IconName }) {
  const styles = useStyles();
  const uri = useMediaUri(analysis, 'thumbnail', analysis.thumbUrl);
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Icon name={icon} tone="muted" />
      {/* The file is the user's own already. A copy in the library's disk cache would outlive a sign-out. */}
      {uri ? (
        <Image source={{ uri }} alt="" cachePolicy="none" contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 60,
    overflow: 'hidden',
    borderRadius: RADIUS.placeholder,
    backgroundColor: colors.track,
  },
}));
