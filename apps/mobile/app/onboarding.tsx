import { Screen } from '@/components/ui';

export default function OnboardingScreen() {
  return <Screen title="Onboarding" />;
}
