import {
  CRITERION_LABELS,
  STATUS_WORDS,
  statusColour,
  type CriterionResult,
  type ScoredShot,
  type ShotOutcome,
} from '@shot-analysis/core';

type OurFault = { status: 'failed'; errorCode: 'internal_error'; message: string };
export type FileOutcome = { file: string; elapsedMs: number } & (ShotOutcome | OurFault);

const WIDTH = 100;
const LABEL_WIDTH = Math.max(...Object.values(CRITERION_LABELS).map((label) => label.length));

export function readableReport(outcome: FileOutcome): string {
  const body =
    outcome.status === 'done'
      ? shotLines(outcome)
      : [wrapped(`  Not scored (${outcome.errorCode}): `, outcome.message)];
  return [`${outcome.file} (${(outcome.elapsedMs / 1000).toFixed(1)} s)`, ...body, ''].join('\n');
}

function shotLines(shot: ScoredShot): string[] {
  const fixes = shot.topFixes.flatMap((criterion, index) => {
    const { note, drill } = shot.criteria.find((row) => row.criterion === criterion)!;
    return [wrapped(`  ${index + 1}. `, `${CRITERION_LABELS[criterion]}: ${note}`), wrapped('     Drill: ', drill)];
  });
  return [
    `  Form score ${shot.overallScore} of 100`,
    `  Shot with the ${shot.hand} hand, ${shot.view} view, ${shot.bands} bands, release at ${shot.releaseSec.toFixed(2)} s`,
    ...shot.remarks.map((remark) => wrapped('  ', remark)),
    ...(shot.strongest ? [`  Strongest: ${CRITERION_LABELS[shot.strongest]}`] : []),
    ...(fixes.length > 0 ? ['', '  Fix first', ...fixes] : []),
    '',
    ...shot.criteria.map(rowLine),
  ];
}

function rowLine({ criterion, score, confidence, note }: CriterionResult): string {
  const verdict = { measured: STATUS_WORDS[statusColour(score)], estimated: 'Estimate', not_seen: 'Not seen' }[
    confidence
  ];
  return wrapped(
    `  ${CRITERION_LABELS[criterion].padEnd(LABEL_WIDTH)} ${`${score}`.padStart(2)} ${verdict.padEnd(8)}  `,
    note,
  );
}

/** `text` after `lead`, broken at spaces and indented to match. */
function wrapped(lead: string, text: string): string {
  const lines = text.match(new RegExp(`\\S.{0,${WIDTH - lead.length - 1}}(?=\\s|$)|\\S+`, 'g')) ?? [];
  return lead + lines.join(`\n${' '.repeat(lead.length)}`);
}
