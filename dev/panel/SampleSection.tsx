/** Loads a sample diary. */
import { useTransition } from 'react';
import type { Services } from '@/lib/services';
import { loadSampleDiary } from '@dev/sample/sampleDiary';

export function SampleSection({ services }: { services: Services }) {
  const [isLoading, startLoading] = useTransition();
  return (
    <section>
      <h2>Sample data</h2>
      <button disabled={isLoading} onClick={() => startLoading(() => loadSampleDiary(services))}>
        {isLoading ? 'Loading…' : 'Load sample diary'}
      </button>
    </section>
  );
}
