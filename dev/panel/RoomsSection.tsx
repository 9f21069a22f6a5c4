/** Sample friends and the network switch. */
import type { Services } from '@/lib/services';

export function RoomsSection({ services }: { services: Services }) {
  return services && null;
}
