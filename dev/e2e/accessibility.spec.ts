import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { TOURS } from './tours';

const VARIANTS = [
  { language: 'en', settings: { paperTone: 'sepia' } },
  { language: 'ko', settings: { paperTone: 'night' } },
] as const;

for (const [tourName, tour] of Object.entries(TOURS)) {
  for (const variant of VARIANTS) {
    test(`axe finds no serious fault in ${tourName} (${variant.language})`, async ({
      launchPhone,
    }) => {
      const phone = await launchPhone(variant);

      await tour(phone, async (stateName) => {
        const { violations } = await new AxeBuilder({ page: phone.page }).setLegacyMode().analyze();
        const seriousFaults = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
        expect.soft(seriousFaults, stateName).toEqual([]);
      });
    });
  }
}
