import fc from 'fast-check';
import { buildDraft } from '@/test/builders';
import { entryFormSchema, toFormValues } from './entryForm';

test('any timed entry comes back unchanged from the form', () => {
  const timesArbitrary = fc.nat(1439).chain((startMin) =>
    fc.record({
      startMin: fc.constant(startMin),
      endMin: fc.option(fc.integer({ min: startMin + 1, max: 2879 })),
    }),
  );

  fc.assert(
    fc.property(timesArbitrary, (times) => {
      const draft = buildDraft(times);
      expect(entryFormSchema.parse(toFormValues(draft))).toEqual(draft);
    }),
    { seed: 20270111 },
  );
});

test('"All day" drops the times and the alarm, even when the end is invalid', () => {
  const values = { ...toFormValues(buildDraft({ startMin: 900 })), endMin: 600, allDay: true };

  expect(entryFormSchema.parse(values)).toEqual(buildDraft());
});
