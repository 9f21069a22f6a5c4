/** The bookmarked card that names a room and its kind, for whoever invites and whoever joins. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import type { RoomKind } from '@/lib/domain/rooms/room';

interface InvitationCardProps {
  name: string;
  kind: RoomKind;
  children?: ReactNode;
}

export function InvitationCard({ name, kind, children }: InvitationCardProps) {
  const { t } = useTranslation();
  return (
    <Card hasRibbon style={styles.card}>
      <AppText role="heading" variant="title" style={styles.centered}>
        {name}
      </AppText>
      <AppText variant="note" color="faded" style={styles.centered}>
        {t(`rooms.kinds.${kind}.summary`)}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginTop: Spacing.sm, paddingTop: Spacing.side + Spacing.xs },
  centered: { textAlign: 'center' },
});
