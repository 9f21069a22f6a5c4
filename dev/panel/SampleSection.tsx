/** Loads a sample diary. */
import type { Services } from '@/lib/services';
import { loadSampleDiary } from '../sample/sampleDiary';

export function SampleSection({ services }: { services: Services }) {
  return (
    <section>
      <h2>Sample data</h2>
      <button onClick={() => void loadSampleDiary(services)}>Load sample diary</button>
    </section>
  );
}
