import { readdirSync, readFileSync } from 'node:fs';
import { expect, expectAccessible, newVenue, OPEN_LINE, ok } from './support';
import {
  busyNight,
  button,
  heading,
  keptForOffline,
  pickLanguage,
  RENDERERS,
  SMALL_PHONE,
  guestTest as test,
} from './support/guests';

const MESSAGES = new URL('../packages/ui/src/messages/', import.meta.url);
const CATALOGUES = readdirSync(MESSAGES)
  .filter((file) => file.endsWith('.json'))
  .map((file) => [file.slice(0, 2), JSON.parse(readFileSync(new URL(file, MESSAGES), 'utf8'))]);

for (const [where, prefix] of RENDERERS) {
  test.describe(where, () => {
    const pathOf = (venue) => `${prefix}/j/${venue.joinCode}`;

    test('an Arabic phone is refused, joins and is called in Arabic, from right to left', async ({
      server,
      device,
    }) => {
      const { owner, venue } = await newVenue(server);
      const { page } = await device({ path: pathOf(venue), locale: 'ar-EG' });
      await expect(page.getByText('الطابور غير مفتوح، توجّه إلى المدخل')).toBeVisible();
      await expect(page.getByRole('main')).toHaveCSS('direction', 'rtl');
      await ok(owner.api.changeVenue(venue, OPEN_LINE));
      await page.reload();
      await button(page, 'انضم إلى الطابور').click();
      await expect(heading(page, 'عُد الآن')).toBeVisible();
      await ok(owner.api.callGroup(venue));
      await expect(heading(page, 'حان دورك')).toBeVisible();
      await expect(page.getByText('#001')).toHaveCSS('direction', 'ltr');
      await expectAccessible(page);
    });

    test('a picked language outlasts a reload with no network', async ({
      server,
      device,
      link,
    }) => {
      const { venue } = await newVenue(server, OPEN_LINE);
      const { page } = await device({ baseURL: link.url, path: pathOf(venue), locale: 'fi-FI' });
      await button(page, 'Join line').click();
      await expect(heading(page, 'Head back now')).toBeVisible();
      await pickLanguage(page, 'Deutsch');
      await expect(heading(page, 'Komm jetzt zurück')).toBeVisible();
      await keptForOffline(page);
      await expect
        .poll(() => page.evaluate('navigator.serviceWorker.controller.scriptURL'))
        .toMatch(/(sw\.js|\?de)$/);
      link.set('dead');
      await page.reload();
      await expect(page.getByText('Offline – Stand:')).toBeVisible();
    });

    test('in every language the ticket shows its times and QR at once on a small phone', async ({
      server,
      device,
    }) => {
      const { venue } = await busyNight(server, 'The Lantern Rooms and Riverside Terrace');
      const { page } = await device({ path: pathOf(venue), viewport: SMALL_PHONE });
      await button(page, 'Join line').click();
      await expect(page.getByText('#041')).toBeVisible();
      for (const [language, { line }] of CATALOGUES) {
        await page.evaluate((picked) => localStorage.setItem('vqc.language', picked), language);
        await page.reload();
        const [turn, lookAgain] = [line.turnAt, line.lookAgain].map((message) =>
          page.getByText(new RegExp(message.replace('{time}', '.*\\d[:.]\\d\\d.*'))),
        );
        for (const part of [
          turn,
          lookAgain,
          page.getByText('#041'),
          page.getByRole('img', { name: line.qrLabel }),
        ]) {
          await expect(part, language).toBeInViewport({ ratio: 1 });
        }
      }
    });
  });
}

test('the poster prints on one sheet in every language, upright or on its side', async ({
  server,
  device,
}) => {
  const { venue } = await newVenue(server, { name: 'W'.repeat(60) });
  const { page } = await device();
  for (const [language, { signs }] of CATALOGUES) {
    await page.goto(`${venue.posterUrl}?lang=${language}`);
    await expect(heading(page, signs.joinTheLine)).toBeVisible();
    // Letter is the shorter upright, and A4 on its side.
    for (const paper of [{ format: 'Letter' }, { format: 'A4', landscape: true }]) {
      const pdf = (await page.pdf(paper)).toString('latin1');
      expect(pdf.match(/\/Type \/Page\b/g), `${language} on ${paper.format}`).toHaveLength(1);
    }
  }
});
