import { formatNumber } from '../../core/format';
import { Figure } from '../../ui/Figure';

interface HeadlineProps {
  value: number;
  singular: string;
  plural?: string;
}

/** A card's leading figure with its unit. */
export function Headline({ value, singular, plural = `${singular}s` }: HeadlineProps) {
  return (
    <Figure
      variant="display"
      labelColor="muted"
      value={formatNumber(value)}
      unit={value === 1 ? singular : plural}
    />
  );
}
