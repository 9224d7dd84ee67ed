import type { LocalDate } from '../core/dates';
import { DATE_ORDERS, parseDate, type DateOrder, type DatesByOrder } from './parse-date';

export interface DateOrderQuestion {
  exampleCell: string;
  choices: { order: DateOrder; date: LocalDate }[];
}

/** Exactly one property is set. */
export interface DateOrderResult {
  order?: DateOrder;
  question?: DateOrderQuestion;
}

// The locales that write "3.4.2026" all put the day first.
const DOTTED_DATE_PATTERN = /\d\. ?\d{1,2}\. ?\d{4}/;

function listChoices(datesByOrder: DatesByOrder, orders: readonly DateOrder[]) {
  return orders.flatMap((order) => {
    const date = datesByOrder[order];
    return date ? [{ order, date }] : [];
  });
}

function countDistinctDates({ choices }: DateOrderQuestion): number {
  return new Set(choices.map((choice) => choice.date)).size;
}

/** Finds the order that fits all `cells`, or a question when several orders or none fit. */
export function detectDateOrder(cells: readonly string[]): DateOrderResult {
  const dates = cells
    .map((cell) => ({ cell, datesByOrder: parseDate(cell)?.datesByOrder ?? {} }))
    .filter(({ datesByOrder }) => DATE_ORDERS.some((order) => datesByOrder[order]));
  const fittingOrders = DATE_ORDERS.filter((order) =>
    dates.every(({ datesByOrder }) => datesByOrder[order]),
  );
  const candidateOrders = fittingOrders.length > 0 ? fittingOrders : DATE_ORDERS;
  const questions = dates
    .map(({ cell, datesByOrder }) => ({
      exampleCell: cell,
      choices: listChoices(datesByOrder, candidateOrders),
    }))
    .filter((question) => countDistinctDates(question) > 1);

  if (questions.length === 0) return { order: candidateOrders[0] };
  const isDotted = questions.every(({ exampleCell }) => DOTTED_DATE_PATTERN.test(exampleCell));
  if (isDotted && fittingOrders.includes('dayFirst')) return { order: 'dayFirst' };
  const clearestQuestion = questions.find(
    (question) => countDistinctDates(question) === candidateOrders.length,
  );
  return { question: clearestQuestion ?? questions[0] };
}

/** Falls back to the only date that exists, as for "4/25/2026" in a day-first column. */
export function selectDate(datesByOrder: DatesByOrder, order: DateOrder): LocalDate | undefined {
  if (datesByOrder[order]) return datesByOrder[order];
  const choices = listChoices(datesByOrder, DATE_ORDERS);
  return choices.length === 1 ? choices[0]?.date : undefined;
}
