import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { WelcomeArt } from '@/components/account/welcome-art';
import { Button, Screen, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { SETTINGS_ACTION } from '@/utils/navigation';

export default function WelcomeScreen() {
  return (
    <Screen
      title="Shot Analysis"
      layout="form"
      onBack={null}
      action={SETTINGS_ACTION}
      footer={<Button label="Sign in / Sign up" onPress={() => router.push('/sign-in')} />}
    >
      <WelcomeArt />
      <View style={styles.pitch}>
        <Text role="heading" aria-level={2} variant="hero" style={styles.headline}>
          {'One shot.\n18 scores.'}
        </Text>
        <Text variant="row" tone="muted">
          Film one shot from the side. See what holds it back, and get a drill for each fix.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACE.sm },
  headline: { lineHeight: 60 },
});
