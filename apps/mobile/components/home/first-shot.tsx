import { CRITERIA } from '@shot-analysis/core';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';

/** Stands where the latest score will be. */
export function FirstShot() {
  return (
    <Card style={styles.card}>
      <Text variant="heading">See what holds your shot back</Text>
      <Text tone="muted">Film one shot. Get {CRITERIA.length} form scores, your top fixes and a drill for each.</Text>
      <Button
        label="See a sample result"
        icon="play"
        variant="link"
        compact
        onPress={() => router.push('/sample')}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
