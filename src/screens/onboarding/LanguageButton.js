// Switches between the app's two languages before a wedding exists.

import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useNotices } from '../../hooks/useNotices';
import { useSetting } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n';

/** Shows the name of the other language, in that language. */
export default function LanguageButton({ style }) {
  const { i18n } = useTranslation();
  const [, saveLanguage] = useSetting('language');
  const { runSave } = useNotices();
  const otherLanguage = Object.keys(LANGUAGE_NAMES).find((language) => language !== i18n.language);
  return (
    <Button
      isCompact
      variant="onGradient"
      icon="translate"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => runSave(() => saveLanguage(otherLanguage))}
      style={style}
    />
  );
}
