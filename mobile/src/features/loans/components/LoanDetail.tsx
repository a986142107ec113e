import type { Loan } from '@folds/contract';
import { useState, type ReactNode } from 'react';

import { FurtherDown } from '@/components/FurtherDown';
import { RowGroup } from '@/components/RowGroup';
import { SettingRow } from '@/components/SettingRow';
import { today } from '@/services/dates';

import { standingOf } from '../standing';
import { stepsOn, wordsFor } from '../steps';

import { AskAgain } from './AskAgain';
import { LoanFacts } from './LoanFacts';
import { NextStep } from './NextStep';
import { StandingCard } from './StandingCard';
import { StepSheet, type PickedStep } from './StepSheet';
import { Timeline } from './Timeline';

interface LoanDetailProps {
  loan: Loan;
  /** Drawn straight under where things stand. */
  warning?: ReactNode;
  /** Drawn last. */
  more?: ReactNode;
}

export function LoanDetail({ loan, warning, more }: LoanDetailProps) {
  // The step stays while its sheet slides away.
  const [sheet, setSheet] = useState<PickedStep & { open: boolean }>();
  const pick = (picked: PickedStep) => setSheet({ ...picked, open: true });

  const standing = standingOf(loan, today());
  const { next, otherwise } = standing;
  const lesser = stepsOn(loan)
    .filter((step) => step !== next && step !== otherwise)
    .sort((a, b) => Number(a === 'cancel') - Number(b === 'cancel'));

  return (
    <>
      <StandingCard loan={loan} standing={standing}>
        {next && <NextStep loan={loan} step={next} otherwise={otherwise} onPick={pick} />}
        {loan.canAskAgain && loan.itemId && <AskAgain itemId={loan.itemId} />}
      </StandingCard>
      {warning}
      {lesser.length > 0 && (
        <RowGroup>
          {lesser.map((step) => {
            const { label, icon, destructive } = wordsFor(step, loan);
            const row = { title: label, icon, destructive };
            return <SettingRow key={step} {...row} changes onPress={() => pick({ step })} />;
          })}
        </RowGroup>
      )}
      {loan.events.length > 0 && <Timeline loan={loan} />}
      <FurtherDown>
        <LoanFacts loan={loan} />
        {more}
      </FurtherDown>
      {sheet && (
        <StepSheet {...sheet} loan={loan} onClose={() => setSheet({ ...sheet, open: false })} />
      )}
    </>
  );
}
