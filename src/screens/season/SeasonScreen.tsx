import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { computeSeason, listSeasonYears } from '../../core/season';
import { useToday } from '../../device/use-today';
import { useJournal } from '../../journal/use-journal';
import { goBack } from '../../navigation/go-back';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { DaysSection } from './DaysSection';
import { HoursSection } from './HoursSection';
import { CyclesSection, TournamentsSection } from './MilestoneSections';
import { NamesSection } from './NamesSection';
import { OutcomeCard } from './OutcomeCard';
import { YearStepper } from './YearStepper';

function SeasonSections({ year }: { year: number }) {
  const journal = useJournal();
  const today = useToday();
  const season = useMemo(() => computeSeason(journal, year, today), [journal, year, today]);
  return (
    <>
      <HoursSection courtTime={season.courtTime} />
      <Section title="Matches">
        <OutcomeCard counts={season.outcomeCounts} />
      </Section>
      <NamesSection names={season.names} />
      <DaysSection courtTime={season.courtTime} />
      <TournamentsSection tournaments={season.tournaments} />
      <CyclesSection completedCycles={season.completedCycles} />
    </>
  );
}

export function SeasonScreen() {
  const years = listSeasonYears(useJournal(), useToday());
  const [selectedYear, setSelectedYear] = useState<number>();
  const year = years.find((listedYear) => listedYear === selectedYear) ?? years[0];
  // An enlarged title leaves no room for the stepper in the header.
  const isTextEnlarged = useWindowDimensions().fontScale > 1;

  if (year === undefined) {
    return (
      <Screen title="Season" onBack={goBack}>
        <EmptyState
          icon="stats-chart"
          title="Your season starts with one record"
          message="Add a lesson or a game from Home, and your hours, days and results add up here."
        />
      </Screen>
    );
  }

  const stepper = <YearStepper years={years} year={year} onChange={setSelectedYear} />;
  return (
    <Screen title="Season" onBack={goBack} action={!isTextEnlarged && stepper}>
      {isTextEnlarged && stepper}
      <SeasonSections year={year} />
    </Screen>
  );
}
