import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { BodyFields, GameFields, NameField, useProfileForm } from '@/components/account/profile-fields';
import { Button, DoubleTapShield, ErrorText, ProgressBar, Screen, Text } from '@/components/ui';
import { MOTION, SPACE } from '@/constants/layout';
import { saveProfile } from '@/hooks/use-account';
import { SETTINGS_ACTION } from '@/utils/navigation';

const STEPS = [
  { title: 'What should we call you?', Fields: NameField, checks: ['displayName'] },
  { title: 'How do you play?', Fields: GameFields, checks: ['hand', 'level'] },
  { title: 'A little more about you', Fields: BodyFields, checks: [] },
] as const;

export default function OnboardingScreen() {
  const form = useProfileForm();
  const [index, setIndex] = useState(0);
  const { title, Fields, checks } = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;

  // A submit, not a plain check, so that from then on an error goes away as soon as it is mended.
  const next = form.handleSubmit(
    () => setIndex(index + 1),
    (errors) => {
      if (checks.some((name) => errors[name])) return;
      form.clearErrors();
      setIndex(index + 1);
    },
  );

  // Once the profile is saved, the route guards lead to Home.
  const goOn = isLast ? form.submit(saveProfile) : () => next();
  const position = `Step ${index + 1} of ${STEPS.length}`;

  return (
    <Screen
      title={position}
      layout="form"
      onBack={index === 0 ? null : () => setIndex(index - 1)}
      action={SETTINGS_ACTION}
      footer={
        <>
          <ErrorText message={form.failure} />
          <ProgressBar value={(index + 1) / STEPS.length} height={2} />
          <Button label={isLast ? 'Finish' : 'Next'} busy={form.busy} onPress={goOn} />
          <DoubleTapShield key={index} />
        </>
      }
    >
      <Animated.View key={index} entering={FadeIn.duration(MOTION.fade)} style={styles.step}>
        <Text role="heading" aria-level={2} variant="heading" weight="bold" center>
          {title}
        </Text>
        <Fields form={form} onSubmit={goOn} />
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { gap: SPACE.xxl, paddingTop: SPACE.lg } });
