import { formatDate } from '../../lib/dateFormats';
import { formatCount } from '../../lib/plurals';
import type { SheetChore, SheetDay, SheetEntry, WeekSheet } from './weekSheet';

// Fits inside the margins of both A4 and US Letter.
const PAGE_HEIGHT_PT = 690;
const MAX_FONT_SIZE_PT = 11;
const MIN_FONT_SIZE_PT = 6;
const LINE_HEIGHT = 1.4;
// Heights, in lines of text.
const HEADINGS_HEIGHT = 6;
const DAY_PADDING_HEIGHT = 0.7;
const MIN_DAY_HEIGHT = 2;
const CHORE_HEIGHT = 1.25;

interface Layout {
  fontSizePt: number;
  maxEntryCount: number;
  maxChoreCount: number;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

/** Shrinks the text until the week fits one page, then shortens the longest lists. */
function fitLayout(sheet: WeekSheet, maxEntryCount: number = 40): Layout {
  const { days, chores } = sheet;
  const maxChoreCount = 5 * maxEntryCount;
  const daysHeight = days.reduce(
    (height, { entries }) =>
      height + DAY_PADDING_HEIGHT + Math.max(MIN_DAY_HEIGHT, Math.min(entries.length, maxEntryCount + 1)),
    0,
  );
  const height = HEADINGS_HEIGHT + daysHeight + CHORE_HEIGHT * Math.min(chores.length, maxChoreCount + 1);
  const fontSizePt = Math.min(MAX_FONT_SIZE_PT, PAGE_HEIGHT_PT / height / LINE_HEIGHT);
  return fontSizePt < MIN_FONT_SIZE_PT
    ? fitLayout(sheet, maxEntryCount - 1)
    : { fontSizePt, maxEntryCount, maxChoreCount };
}

function renderEntry({ time, title, memberNames }: SheetEntry): string {
  return `<p><span class="time">${time}</span><b>${renderText(title)}</b> <span class="quiet">${renderText(memberNames)}</span></p>`;
}

function renderDay({ date, entries, dinner }: SheetDay, { maxEntryCount }: Layout): string {
  const hiddenCount = entries.length - maxEntryCount;
  const hiddenNote =
    hiddenCount > 0 ? `<p class="quiet">and ${formatCount(hiddenCount, 'more event')}</p>` : '';
  return `<div class="day">
    <h2>${formatDate(date, 'short')}</h2>
    <div>${entries.slice(0, maxEntryCount).map(renderEntry).join('')}${hiddenNote}</div>
    <div class="dinner">${renderText(dinner)}</div>
  </div>`;
}

function renderChore({ member, title, isDoneByDueDate }: SheetChore, days: SheetDay[]): string {
  const boxes = days.map(({ date }) =>
    isDoneByDueDate.has(date) ? `<i class="box">${isDoneByDueDate.get(date) ? '✓' : ''}</i>` : '<i></i>',
  );
  const dot = `<span style="color: ${escapeHtml(member?.colour ?? '#999')}">●</span>`;
  return `<div class="chore"><p>${dot} <b>${renderText(member?.name ?? 'Unassigned')}</b></p><p>${renderText(title)}</p>${boxes.join('')}</div>`;
}

function renderChoreChart({ days, chores }: WeekSheet, { maxChoreCount }: Layout): string {
  if (chores.length === 0) return '';
  const hiddenCount = chores.length - maxChoreCount;
  return [
    `<div class="chore label"><p>Chores</p><p></p>${days.map(({ date }) => `<i>${formatDate(date, 'shortWeekday')}</i>`).join('')}</div>`,
    ...chores.slice(0, maxChoreCount).map((chore) => renderChore(chore, days)),
    hiddenCount > 0 ? `<p class="quiet">and ${formatCount(hiddenCount, 'more chore')}</p>` : '',
  ].join('');
}

/** One page, in black on white. */
export function renderWeekHtml(sheet: WeekSheet): string {
  const layout = fitLayout(sheet);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>${escapeHtml(sheet.householdName)}, ${sheet.dateRange}</title>
<style>
  @page { size: portrait; margin: 12mm }
  * { box-sizing: border-box; margin: 0; min-width: 0 }
  body { display: flex; flex-direction: column; min-height: ${PAGE_HEIGHT_PT}pt; color: #111; background: #fff;
    font: ${layout.fontSizePt.toFixed(2)}pt/${LINE_HEIGHT} system-ui, sans-serif }
  header { display: flex; justify-content: space-between; gap: 1em; font-size: 1.8em; white-space: nowrap }
  header span { flex: none }
  h1, h2 { font-size: inherit }
  h1, p { height: ${LINE_HEIGHT}em; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  i { justify-self: center; font-style: normal }
  .day, .chore { display: grid; column-gap: 0.8em; border-bottom: 0.5pt solid #bbb }
  .day { flex-grow: 1; grid-template-columns: 6.5em 1fr 28%; padding: 0.4em 0 }
  .dinner { font-size: 0.9em; overflow: hidden; overflow-wrap: anywhere; contain: size; min-height: 3.1em }
  .chore { grid-template-columns: 6.5em 1fr repeat(7, 2.4em); align-items: center; height: ${CHORE_HEIGHT * LINE_HEIGHT}em }
  .label { flex-grow: 0; margin-top: 1em; padding: 0; border-color: #111; color: #555 }
  .time:not(:empty) { margin-right: 0.6em; font-size: 0.9em }
  .time, .quiet { color: #555 }
  .box { width: 1.2em; height: 1.2em; border: 1pt solid #555; border-radius: 50%; line-height: 1; text-align: center }
</style>
<header><h1>${renderText(sheet.householdName)}</h1><span>${sheet.dateRange}</span></header>
<div class="day label"><p>Day</p><p>Events</p><p>Dinner</p></div>
${sheet.days.map((day) => renderDay(day, layout)).join('')}
${renderChoreChart(sheet, layout)}
</html>`;
}
