import { Screen } from '@/components/ui';

export default function WelcomeScreen() {
  return <Screen title="Welcome" />;
}
