/** The AI key screen: a form while there is no key or it is being replaced, else the masked key. */
import { useState } from 'react';
import { QueryFallback } from '@/components/feedback';
import { useAiKeyStatus } from '@/hooks/summary/useAiKey';
import { AiKeyForm } from './AiKeyForm';
import { AiKeyLayout } from './AiKeyLayout';
import { StoredAiKey } from './StoredAiKey';

export function AiKeyScreen() {
  const query = useAiKeyStatus();
  const [isReplacing, setIsReplacing] = useState(false);
  const status = query.data;

  if (status === undefined) {
    return (
      <AiKeyLayout>
        <QueryFallback query={query} />
      </AiKeyLayout>
    );
  }
  if (status && !isReplacing) {
    return (
      <StoredAiKey key={status.maskedKey} status={status} onReplace={() => setIsReplacing(true)} />
    );
  }
  return <AiKeyForm storedProvider={status?.provider} onSaved={() => setIsReplacing(false)} />;
}
