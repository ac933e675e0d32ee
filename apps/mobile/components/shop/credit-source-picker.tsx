import { usableSources, type Credits, type UsableSource } from '@shot-analysis/core';
import { View } from 'react-native';
import { Banner, ChoiceRow, Field } from '@/components/ui';
import { countTokens, describeAllowance, nameSource } from '@/utils/credit-words';

interface CreditSourcePickerProps {
  credits: Credits;
  /** Undefined when the source that was chosen is gone, so that the player chooses again. */
  value: UsableSource | undefined;
  onChange: (source: UsableSource) => void;
  /** The clip is on its way, so the choice is made. */
  settled: boolean;
}

const keyOf = ({ creditSource, teamId }: UsableSource) => teamId ?? creditSource;

function describeSpend(source: UsableSource, credits: Credits): string {
  if (source.creditSource === 'plan') return `Uses 1 plan analysis. ${describeAllowance(credits)}`;
  if (source.creditSource === 'team') return `Uses 1 team analysis. You have ${source.left} from your coach.`;
  return `Uses 1 token. You have ${countTokens(source.left)}.`;
}

/** Shows which credit an analysis will spend, and lets the player choose another if they have one. */
export function CreditSourcePicker({ credits, value, onChange, settled }: CreditSourcePickerProps) {
  const sources = usableSources(credits);
  const chosen = value && sources.find((source) => keyOf(source) === keyOf(value));
  if (settled && !chosen) return null;
  if (chosen && (settled || sources.length === 1)) {
    return (
      <Banner
        icon="wallet-outline"
        title={`Paying with: ${nameSource(chosen)}`}
        message={describeSpend(chosen, credits)}
      />
    );
  }

  return (
    <Field label="Pay with" hint={chosen ? describeSpend(chosen, credits) : 'Choose the credit to spend.'}>
      <View role="radiogroup" aria-label="Pay with">
        {sources.map((source) => {
          const label = `${nameSource(source)} (${source.left} left)`;
          return (
            <ChoiceRow
              key={keyOf(source)}
              label={label}
              aria-label={label}
              selected={source === chosen}

              onPress={() => onChange(source)}
            />
          );
        })}
      </View>
    </Field>
  );
}
