import { palettes } from '@vqc/ui/palette';
import { asText } from '@/lib/html';
import type { Stat } from '../components/stats';
import type { Column, TableProps } from '../components/table';
import { formatMoment } from '../wording';
import {
  againstUsual,
  correctionFacts,
  curveOf,
  footnote,
  formatNight,
  headlineStats,
  lineFacts,
  type ReportInHand,
  recordFacts,
  stoppedNotice,
  verdicts,
} from './facts';
import { paperGraph } from './paper-graph';
import {
  breachTable,
  correctionTable,
  doorTable,
  periodsTable,
  shiftTable,
  silenceTable,
} from './tables';

const inks = palettes.light;
const styles = `
  @page { margin: 14mm }
  body { margin: 0; font: 9pt/1.35 monospace; color: ${inks.ink}; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 18pt }
  h2 { margin: 5mm 0 1mm; font-size: 10pt; break-after: avoid }
  p { margin: 1.5mm 0 }
  small, th { color: ${inks.quiet}; font-size: 8pt; font-weight: normal }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 0.5mm 2mm 0.5mm 0; border-bottom: 0.2mm solid ${inks.edge}; text-align: left; vertical-align: top }
  .figures { padding-right: 0; text-align: right }
  .short { white-space: nowrap }
  .beside { display: flex; gap: 6mm; break-inside: avoid }
  .beside > * { flex: 1 }
  .beside b { display: block; font-size: 16pt }
  .keys span { display: inline-block; margin-right: 5mm }`;

function paragraph(text: string | null | undefined): string {
  return text ? `<p>${asText(text)}</p>` : '';
}

function headline({ label, value, hint, tone = 'ink' }: Stat): string {
  return `<p><small>${label}</small><b style="color: ${inks[tone]}">${value}</b><small>${hint ?? ''}</small></p>`;
}

function factList(title: string, facts: Stat[]): string {
  const rows = facts.map(
    ({ label, value }) => `<tr><th class="short">${label}<td class="figures">${asText(value)}`,
  );
  return `<h2>${title}</h2><table>${rows.join('')}</table>`;
}

function classesOf<Row>({ figures, wrapAt }: Column<Row>): string {
  return [figures && 'figures', !wrapAt && 'short'].filter(Boolean).join(' ');
}

function table<Row>({ label, columns, rows }: TableProps<Row>): string {
  if (rows.length === 0) return '';
  const heads = columns.map((column) => `<th class="${classesOf(column)}">${column.title}`);
  const cellsOf = (row: Row): string[] =>
    columns.map((column) => {
      const text = asText(column.cell(row));
      const struck = column.struck?.(row);
      return `<td class="${classesOf(column)}">${struck ? `<s>${text}</s><br>${asText(struck)}` : text}`;
    });
  const body = rows.map((row) => `<tr>${cellsOf(row).join('')}`);
  return `<h2>${label}</h2><table><thead><tr>${heads.join('')}<tbody>${body.join('')}</table>`;
}

/** The report as a document of its own: the summary fits the first page, and the lists run on, whole. */
export function paperReport(report: ReportInHand): string {
  const { session, venueName, shownFrom, timeZone, now } = report;
  const title = asText([formatNight(report), session.name].filter(Boolean).join(' · '));
  const badges = verdicts(report).map(
    ({ label, tone = 'quiet' }) => `<strong style="color: ${inks[tone]}">${label}</strong>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>${title}</title>
<style>${styles}</style>
${paragraph(`${venueName} · session report, as of ${formatMoment(new Date(now).toISOString(), timeZone)}`)}
<h1>${title}</h1>
${paragraph(session.note)}
<p>${badges.join(' · ')}</p>
<div class="beside">${headlineStats(report).map(headline).join('')}</div>
${paragraph(stoppedNotice(report))}
${paperGraph(curveOf(report))}
${paragraph(againstUsual(report))}
${paragraph(shownFrom && `The graph and the lists begin on ${formatMoment(shownFrom, timeZone)}.`)}
<div class="beside">
<div>${factList('Record', recordFacts(report))}</div>
<div>${factList('The line', lineFacts(report))}${factList('The count', correctionFacts(report))}</div>
</div>
<p><small>${asText(footnote(report))}</small></p>
${table(breachTable(report))}
${table(periodsTable(report))}
${table(doorTable(report))}
${table(shiftTable(report))}
${table(silenceTable(report))}
${table(correctionTable(report))}
</html>`;
}
