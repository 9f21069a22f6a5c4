/** The invite code, drawn as a QR code and written out in groups that wrap as wholes. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText, Rule } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Spacing } from '@/constants/Layout';
import { Tones } from '@/constants/Tones';
import { useTheme } from '@/contexts/ThemeContext';

// A code has 33 modules a side. Whole pixels keep them sharp, and scanners need a margin of four.
const MODULE_SIZE = 6;
const QR_SIZE = 33 * MODULE_SIZE;
const QUIET_ZONE = 4 * MODULE_SIZE;
const AFTER_EACH_DASH = /(?<=-)/;

export function InviteCode({ code }: { code: string }) {
  const { t } = useTranslation();
  const { colors, isNight } = useTheme();
  // Many scanners cannot read light modules on a dark ground.
  const { ink, sheet } = isNight ? Tones.cream : colors;
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('rooms.invite.qrCode')}
        style={[styles.qrCode, { backgroundColor: sheet }]}
      >
        <QRCode value={code} size={QR_SIZE} color={ink} backgroundColor={sheet} />
      </View>
      <Rule />
      <AppText variant="hint" color="faded" style={styles.caption}>
        {t('rooms.invite.code')}
      </AppText>
      <View accessible testID="invite-code" style={styles.groups}>
        {code.split(AFTER_EACH_DASH).map((group, index) => (
          <AppText
            key={index}
            variant="code"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.group}
          >
            {group}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    marginTop: Spacing.sm,
    marginBottom: Spacing.md,
    padding: QUIET_ZONE,
    borderRadius: Radii.card,
  },
  caption: { marginTop: Spacing.md, marginBottom: Spacing.xs, textAlign: 'center' },
  groups: {
    maxWidth: 226,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  // Sized so that two groups fit on each line of the narrowest phone.
  group: { fontSize: 17, lineHeight: 23, letterSpacing: 0.6 },
});
