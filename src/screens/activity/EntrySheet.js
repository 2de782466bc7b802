// Everything that one audit entry holds: an edit's before and after, or the record's values.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DetailCard from '../../components/DetailCard';
import SheetContent from '../../components/sheets/SheetContent';
import { RADII, SPACING } from '../../constants/theme';
import { formatTimestamp } from '../../utils/dateFormats';
import EntrySentence from './EntrySentence';
import { describeFields } from './fieldChanges';

function FieldVersion({ fieldLabel, version, text, tone }) {
  const { t } = useTranslation('activity');
  const { colors } = useTheme();
  const versionLabel = t(`versions.${version}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${fieldLabel}, ${versionLabel}: ${text}`}
      style={[styles.version, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <AppText variant="label" color={tone}>
        {versionLabel}
      </AppText>
      <AppText variant="bodyStrong">{text}</AppText>
    </View>
  );
}

// In a superseded entry, `before` is the stored version and `after` the losing one.
function FieldDiff({ label, beforeText, afterText, isSuperseded }) {
  const [replaced, current] = isSuperseded
    ? [
        { version: 'lost', text: afterText },
        { version: 'kept', text: beforeText },
      ]
    : [
        { version: 'before', text: beforeText },
        { version: 'after', text: afterText },
      ];
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.versions}>
        <FieldVersion fieldLabel={label} tone="neutral" {...replaced} />
        <FieldVersion fieldLabel={label} tone="success" {...current} />
      </View>
    </View>
  );
}

/** Closes with true when the user asks to open the record. */
export default function EntrySheet({ entry, records, canOpenRecord, onClose }) {
  const { t } = useTranslation('activity');
  const fields = describeFields(records, entry);
  return (
    <SheetContent title={t(`common:entities.${entry.entity}`)} onClose={onClose}>
      <View>
        <EntrySentence entry={entry} records={records} />
        <AppText variant="caption" color="textSecondary">
          {formatTimestamp(entry.at)}
        </AppText>
      </View>
      {entry.is_superseded && (
        <Banner tone="warning" icon="call-split" message={t('superseded.message')} />
      )}
      {entry.is_derived && <Banner message={t('derived.message')} />}
      {entry.action === 'update' ? (
        fields.map((field) => (
          <FieldDiff key={field.label} {...field} isSuperseded={entry.is_superseded} />
        ))
      ) : (
        <DetailCard rows={fields.map(({ label, afterText }) => ({ label, value: afterText }))} />
      )}
      {canOpenRecord && (
        <Button variant="tonal" label={t('openRecord')} onPress={() => onClose(true)} />
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  version: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
});
