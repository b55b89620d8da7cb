import type { Ticket } from '@vqc/models';
import { CODE_LENGTH } from '@vqc/models/limits';
import { formatDayAndTime, formatTicketNumber } from '@vqc/ui/format';
import { asText } from '@/lib/html';

export function lastFourOf({ token }: Ticket): string {
  return token.slice(-CODE_LENGTH.lastFour);
}

/** A page that fits a 58 mm receipt roll, and sits in the corner of any larger paper. */
export async function slipPage(ticket: Ticket, timeZone: string): Promise<string> {
  const { qrPicture } = await import('@vqc/ui/qr');
  const number = formatTicketNumber(ticket.number);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Ticket ${number}</title>
<style>
  @page { margin: 4mm }
  body { width: 48mm; margin: 0; font: 10pt monospace; text-align: center; overflow-wrap: anywhere }
  h1, p { margin: 2mm 0 }
  h1 { font-size: 28pt }
  img { width: 100%; image-rendering: pixelated }
  b { font-size: 18pt; letter-spacing: 0.15em }
</style>
<p>${asText(ticket.venueName)}</p>
<h1>${number}</h1>
${ticket.partySize > 1 ? `<p>Party of ${ticket.partySize}</p>` : ''}
<img src="${qrPicture(ticket.token)}" alt="">
<p><b>${lastFourOf(ticket)}</b></p>
<p>Show this at the entrance when your number is called.</p>
<p>${formatDayAndTime(ticket.joinedAt, timeZone)}</p>
</html>`;
}
