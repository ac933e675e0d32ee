import { usableSources, type Credits, type UsableSource } from '@shot-analysis/core';
import { ToggleGroup } from '@/components/ui';
import { countTokens, describeAllowance, nameSource } from '@/utils/credit-words';

interface CreditSourcePickerProps {
  credits: Credits;
  /** Undefined when the source that was chosen is gone, so that the player chooses again. */
  value: UsableSource | undefined;
  onChange: (source: UsableSource) => void;
  disabled?: boolean;
}

const keyOf = ({ creditSource, teamId }: UsableSource) => teamId ?? creditSource;

function describeSpend(source: UsableSource, credits: Credits): string {
  if (source.creditSource === 'plan') return `Uses 1 plan analysis. ${describeAllowance(credits)}`;
  if (source.creditSource === 'team') return `Uses 1 of the ${source.left} that your coach gave you.`;
  return `Uses 1 token. You have ${countTokens(source.left)}.`;
}

/** Shows which credit an analysis will spend, and lets the player choose another. */
export function CreditSourcePicker({ credits, value, onChange, disabled }: CreditSourcePickerProps) {
  const sources = usableSources(credits);
  const sourceFor = (key: string | undefined) => sources.find((source) => keyOf(source) === key);
  const chosen = sourceFor(value && keyOf(value));
  return (
    <ToggleGroup
      label="Pay with"
      options={sources.map((source) => ({
        value: keyOf(source),
        label: `${nameSource(source)} (${source.left} left)`,
      }))}
      value={chosen && keyOf(chosen)}
      onChange={(key) => {
        const source = sourceFor(key);
        if (source) onChange(source);
      }}
      disabled={disabled}
      hint={chosen ? describeSpend(chosen, credits) : 'Choose the credit to spend.'}
    />
  );
}
