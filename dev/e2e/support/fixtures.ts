/** Playwright's `test`, with simulated phones. An uncaught exception in any of them fails the test. */
import { expect, test as baseTest } from '@playwright/test';
import { Phone, type PhoneOptions } from './Phone';

interface Fixtures {
  launchPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** An empty English phone in Seoul, on Monday 11 January 2027 at 10:00. */
  phone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  async launchPhone({ browser }, use) {
    const phones: Phone[] = [];
    await use(async (options) => {
      const phone = await Phone.launch(browser, options);
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) await phone.page.context().close();
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },

  async phone({ launchPhone }, use) {
    await use(await launchPhone());
  },
});

export { expect };
