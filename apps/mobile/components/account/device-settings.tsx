import { View } from 'react-native';
import { ChoiceRow, Section, SwitchRow, type Option } from '@/components/ui';
import type { PushTopic } from '@/services/push';
import { usePreferences, type Units } from '@/store/preferences';
import { useThemeChoice, type ThemeChoice } from '@/store/theme';

const THEMES: Option<ThemeChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const UNITS: Option<Units>[] = [
  { value: 'metric', label: 'Metric (cm)' },
  { value: 'imperial', label: 'Imperial (ft, in)' },
];

const TOPICS: Option<PushTopic>[] = [
  { value: 'results', label: 'Shot results' },
  { value: 'chat', label: 'Team chat' },
  { value: 'events', label: 'Team events' },
];

/** What is stored on the device alone, and so works signed out and offline. */
export function DeviceSettings() {
  const { theme } = useThemeChoice();
  const { units, notifications } = usePreferences();
  return (
    <>
      <Choices
        title="Theme"
        options={THEMES}
        value={theme}
        onChange={(chosen) => useThemeChoice.setState({ theme: chosen })}
      />
      <Choices
        title="Units"
        options={UNITS}
        value={units}
        onChange={(chosen) => usePreferences.setState({ units: chosen })}
      />
      <Section title="Notifications" flush>
        {TOPICS.map(({ value: topic, label }) => (
          <SwitchRow
            key={topic}
            label={label}
            value={notifications[topic]}
            onChange={(on) => usePreferences.setState({ notifications: { ...notifications, [topic]: on } })}
          />
        ))}
      </Section>
    </>
  );
}

interface ChoicesProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function Choices<Value extends string>({ title, options, value, onChange }: ChoicesProps<Value>) {
  return (
    <Section title={title} flush>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Section>
  );
}
